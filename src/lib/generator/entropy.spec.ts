import { computeEntropyBits } from './entropy'
import { createPasswordPolicy } from './passwordPolicy'
import { createPresetSettings } from './presets'

function listAllStrings(alphabet, length) {
  if (length === 0) return ['']
  return listAllStrings(alphabet, length - 1).flatMap((prefix) =>
    alphabet.map((character) => prefix + character)
  )
}

test.each([
  ['standard', 8, ['47.67', '46.76']],
  ['accountLogin', 14, ['85.32', '83.80']],
  ['standard', 16, ['97.71', '95.97']],
  ['standard', 64, ['392.27', '385.43']],
  ['pin', 6, ['19.93', '18.00']],
  ['memorable', 16, ['55.02', '52.25']]
])(
  '%s of length %i has %j bits with the option off and on',
  (preset, length, expectedBits) => {
    const actualBits = [false, true].map((excludeAmbiguous) => {
      const settings = {
        ...createPresetSettings(preset, excludeAmbiguous),
        length
      }
      return computeEntropyBits(createPasswordPolicy(settings)).toFixed(2)
    })

    expect(actualBits).toEqual(expectedBits)
  }
)

test('matches a brute-force count on a small alphabet', () => {
  const characterClasses = [['a', 'b', 'c'], ['X', 'Y'], ['2', '3'], ['!']]
  const validPasswords = listAllStrings(characterClasses.flat(), 5).filter(
    (text) =>
      [/[abc]/, /[XY]/, /[23]/, /!/].every((pattern) => pattern.test(text))
  )

  const bits = computeEntropyBits({
    type: 'characters',
    length: 5,
    characterClasses
  })

  expect(bits).toBe(Math.log2(validPasswords.length))
})
