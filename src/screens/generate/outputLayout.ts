// JetBrains Mono advances 0.6 em. The rest absorbs rounding to device pixels.
const CHARACTER_WIDTH_EM = 0.62
const LINE_HEIGHT_EM = 1.3
/** The type shrinks to this share of its maximum before a line is added. */
const MIN_PREFERRED_SCALE = 0.75

type OutputArea = { width: number; height: number; maxFontSize: number }

type OutputLayout = { lines: string[]; fontSize: number; lineHeight: number }

/**
 * Splits `password` into even lines and picks the font size that fits `area`.
 * The system's line breaking would wrap at symbols and may add a hyphen.
 */
export function computeOutputLayout(
  password: string,
  area: OutputArea
): OutputLayout {
  function getLineLength(lineCount: number): number {
    return Math.ceil(password.length / lineCount)
  }

  function getFontSize(lineCount: number): number {
    const widthLimit =
      area.width / (getLineLength(lineCount) * CHARACTER_WIDTH_EM)
    const heightLimit = area.height / (lineCount * LINE_HEIGHT_EM)
    return Math.floor(Math.min(area.maxFontSize, widthLimit, heightLimit))
  }

  const preferredFontSize = area.maxFontSize * MIN_PREFERRED_SCALE
  let lineCount = 1
  while (
    getFontSize(lineCount) < preferredFontSize &&
    getFontSize(lineCount + 1) > getFontSize(lineCount)
  ) {
    lineCount++
  }

  const lineLength = getLineLength(lineCount)
  const fontSize = getFontSize(lineCount)
  return {
    lines: Array.from({ length: lineCount }, (_, index) =>
      password.slice(index * lineLength, (index + 1) * lineLength)
    ),
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT_EM
  }
}
