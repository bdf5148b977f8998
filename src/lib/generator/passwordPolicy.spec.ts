import { createPasswordPolicy } from './passwordPolicy'
import { createPresetSettings } from './presets'

test.each([
  ['standard', 7, 'between 8 and 64, got 7'],
  ['standard', 65, 'between 8 and 64, got 65'],
  ['standard', 8.5, 'between 8 and 64, got 8.5'],
  ['standard', NaN, 'between 8 and 64, got NaN'],
  ['pin', 3, 'between 4 and 12, got 3'],
  ['pin', 13, 'between 4 and 12, got 13']
])('rejects %s with length %d', (preset, length, expectedMessage) => {
  const settings = { ...createPresetSettings(preset, false), length }

  expect(() => createPasswordPolicy(settings)).toThrow(
    `length must be an integer ${expectedMessage}`
  )
})

test('rejects an unknown preset', () => {
  const settings = { ...createPresetSettings('standard', false), preset: 'hex' }

  expect(() => createPasswordPolicy(settings)).toThrow(
    /^preset must be one of .*, got hex$/
  )
})

test.each([
  [false, 7776],
  [true, 5085]
])(
  'with excludeAmbiguous %s, has %i distinct words',
  (excludeAmbiguous, expectedCount) => {
    const { words } = createPasswordPolicy(
      createPresetSettings('memorable', excludeAmbiguous)
    )

    expect(new Set(words).size).toBe(expectedCount)
  }
)

test('keeps a passphrase between 16 and 40 characters', () => {
  const { words, wordCount } = createPasswordPolicy(
    createPresetSettings('memorable', false)
  )
  const lengths = words.map((word) => (word.length + 1) * wordCount)

  expect([Math.min(...lengths), Math.max(...lengths)]).toEqual([16, 40])
})
