@font-face {
  font-family: SpaceGrotesk-Regular;
  src: url('../../assets/fonts/SpaceGrotesk-Regular.ttf');
}

@font-face {
  font-family: SpaceGrotesk-Medium;
  src: url('../../assets/fonts/SpaceGrotesk-Medium.ttf');
}

@font-face {
  font-family: SpaceGrotesk-Bold;
  src: url('../../assets/fonts/SpaceGrotesk-Bold.ttf');
}

@font-face {
  font-family: JetBrainsMono-Medium;
  src: url('../../assets/fonts/JetBrainsMono-Medium.ttf');
}

html {
  height: 100%;
  color-scheme: light dark;
}

body,
#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
}

* {
  scrollbar-width: none;
}

@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    overflow: hidden;
    background: light-dark(#d9e1e7, #05090d);
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    overflow: hidden;
    border-radius: 24px;
    /* Makes the frame the containing block of fixed-position modals. */
    transform: translateZ(0);
  }
}
