const RANGE_LINE_PATTERN = /^[0-9A-F]{35}:(?:\d+|\d{1,3}(?:,\d{3})+)$/

/**
 * Returns the count of the uppercase `suffix` in `rangeBody`, or 0 if it is
 * absent. Throws if any line is malformed, because a damaged range may have
 * lost the matching line.
 */
export function findBreachCount(rangeBody: string, suffix: string): number {
  let breachCount = 0
  rangeBody
    .toUpperCase()
    .split('\n')
    .forEach((rawLine, index) => {
      // trim also removes a carriage return and a byte order mark.
      const line = rawLine.trim()
      if (line !== '' && !RANGE_LINE_PATTERN.test(line)) {
        throw new Error(`rangeBody line ${index + 1} is not SUFFIX:COUNT`)
      }
      if (line.startsWith(suffix)) {
        const count = Number(line.slice(suffix.length + 1).replaceAll(',', ''))
        breachCount = Math.max(breachCount, count)
      }
    })
  return breachCount
}
