// JetBrains Mono advances 0.6 em. The rest absorbs rounding to device pixels.
const CHARACTER_WIDTH_EM = 0.62
const LINE_HEIGHT_EM = 1.3
const MIN_FONT_SIZE = 10

type OutputArea = { width: number; height: number; maxFontSize: number }

type OutputLayout = { lines: string[]; fontSize: number; lineHeight: number }

/**
 * Splits `password` into even lines at the largest font size that fits `area`.
 * The system's line breaking would wrap at symbols and may add a hyphen.
 */
export function computeOutputLayout(
  password: string,
  area: OutputArea
): OutputLayout {
  function countLines(fontSize: number): number {
    const columnCount = Math.floor(area.width / (fontSize * CHARACTER_WIDTH_EM))
    return Math.ceil(password.length / Math.max(columnCount, 1))
  }

  let fontSize = Math.floor(area.maxFontSize)
  while (
    fontSize > MIN_FONT_SIZE &&
    countLines(fontSize) * fontSize * LINE_HEIGHT_EM > area.height
  ) {
    fontSize--
  }

  const lineLength = Math.ceil(password.length / countLines(fontSize))
  const lines: string[] = []
  for (let start = 0; start < password.length; start += lineLength) {
    lines.push(password.slice(start, start + lineLength))
  }
  return { lines, fontSize, lineHeight: fontSize * LINE_HEIGHT_EM }
}
