import { findBreachCount } from './findBreachCount'

const SUFFIX = '1E4C9B93F3F0682250B6CF8331B7EE68FD8'
const OTHER_LINE = '003D68EB55068C33ACE09247EE4C639306B:7'

test.each([
  ['CRLF', `${OTHER_LINE}\r\n${SUFFIX}:3\r\n`],
  ['LF', `${OTHER_LINE}\n${SUFFIX}:3`],
  ['blank lines', `\n\n${SUFFIX}:3\n\n`],
  ['a byte order mark', `\uFEFF${SUFFIX}:3`],
  ['lowercase hex', `${SUFFIX.toLowerCase()}:3`],
  ['a padding line with the same suffix', `${SUFFIX}:3\n${SUFFIX}:0`]
])('reads the count from a range with %s', (_name, body) => {
  expect(findBreachCount(body, SUFFIX)).toBe(3)
})

test('reads a count with thousands separators', () => {
  expect(findBreachCount(`${SUFFIX}:1,352`, SUFFIX)).toBe(1352)
})

test.each([
  ['a padding line', `${SUFFIX}:0`],
  ['no matching line', OTHER_LINE],
  ['an empty body', '']
])('returns 0 for %s', (_name, body) => {
  expect(findBreachCount(body, SUFFIX)).toBe(0)
})

test.each([
  ['HTML', '<html>Sign in</html>', 1],
  ['a truncated suffix', `${OTHER_LINE}\n1E4C9B93`, 2],
  ['a missing count', `${SUFFIX}:`, 1],
  ['a negative count', `${SUFFIX}:-3`, 1],
  ['an NTLM line', `${SUFFIX.slice(0, 27)}:3`, 1],
  ['a malformed line after the match', `${SUFFIX}:3\nerror`, 2]
])('rejects %s and names the line', (_name, body, expectedLineNumber) => {
  expect(() => findBreachCount(body, SUFFIX)).toThrow(
    `line ${expectedLineNumber} `
  )
})
