import { computeOutputLayout } from './outputLayout'

const SMALL_SCREEN_AREA = { width: 214, height: 76, maxFontSize: 26 }
const LONGEST_PASSWORD = 'k7#Vq2m-@9tRw!4e'.repeat(4)

test('keeps a PIN on one line at the largest size', () => {
  expect(computeOutputLayout('294736', SMALL_SCREEN_AREA)).toMatchObject({
    lines: ['294736'],
    fontSize: 26
  })
})

describe.each([4, 13, 14, 16, 27, 40, 63, 64])(
  'a password of %i characters',
  (length) => {
    const password = LONGEST_PASSWORD.slice(0, length)
    const { lines, fontSize, lineHeight } = computeOutputLayout(
      password,
      SMALL_SCREEN_AREA
    )

    test('is split without adding or losing a character', () => {
      expect(lines.join('')).toBe(password)
    })

    test('fits the area of a 320 dp screen', () => {
      expect(lines[0].length * fontSize * 0.6).toBeLessThanOrEqual(
        SMALL_SCREEN_AREA.width
      )
      expect(lines.length * lineHeight).toBeLessThanOrEqual(
        SMALL_SCREEN_AREA.height
      )
    })
  }
)
