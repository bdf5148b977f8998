import fc from 'fast-check'
import { createSeededRandomSource } from '../../../test/seededRandomSource'
import { generatePassword } from './generatePassword'
import { createPasswordPolicy } from './passwordPolicy'
import { createPresetSettings, PRESET_IDS } from './presets'

// Written out, so that the expected sets do not depend on the filter under test.
const ALL_CHARACTERS = {
  lowercase: 'abcdefghijklmnopqrstuvwxyz',
  uppercase: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  digits: '0123456789'
}
const UNAMBIGUOUS_CHARACTERS = {
  lowercase: 'abcdefghijkmnopqrstuvwxyz',
  uppercase: 'ABCDEFGHJKLMNPQRSTUVWXYZ',
  digits: '23456789'
}

const ALL_SETTINGS = [
  'symbols',
  'numbers',
  'mixedCase',
  'excludeAmbiguous'
].reduce(
  (settingsList, toggle) =>
    settingsList.flatMap((settings) => [
      settings,
      { ...settings, [toggle]: false }
    ]),
  PRESET_IDS.map((preset) => createPresetSettings(preset, true))
)

function generateSamples(policy, sampleCount) {
  const randomSource = createSeededRandomSource()
  return Array.from({ length: sampleCount }, () =>
    generatePassword(policy, randomSource)
  )
}

function getExpectedCharacters({
  preset,
  symbols,
  numbers,
  mixedCase,
  excludeAmbiguous
}) {
  const { lowercase, uppercase, digits } = excludeAmbiguous
    ? UNAMBIGUOUS_CHARACTERS
    : ALL_CHARACTERS
  if (preset === 'pin') return digits
  if (preset === 'memorable') return `${lowercase}${digits}-`
  const symbolSet = preset === 'wifi' ? '!@$&' : '!@#$%^&*'
  return [
    lowercase,
    mixedCase && uppercase,
    numbers && digits,
    symbols && symbolSet
  ]
    .filter(Boolean)
    .join('')
}

test.each(ALL_SETTINGS)(
  'produces exactly the expected characters for %j',
  (settings) => {
    const samples = generateSamples(createPasswordPolicy(settings), 150)

    expect(new Set(samples.join(''))).toEqual(
      new Set(getExpectedCharacters(settings))
    )
  }
)

describe('for any valid settings', () => {
  const settingsArbitrary = fc.record({
    preset: fc.constantFrom('standard', 'wifi', 'accountLogin'),
    length: fc.integer({ min: 8, max: 64 }),
    symbols: fc.boolean(),
    numbers: fc.boolean(),
    mixedCase: fc.boolean(),
    excludeAmbiguous: fc.boolean()
  })

  function assertProperty(checkPassword) {
    const randomSource = createSeededRandomSource()
    const property = fc.property(settingsArbitrary, (settings) => {
      checkPassword(
        generatePassword(createPasswordPolicy(settings), randomSource),
        settings
      )
    })
    fc.assert(property, { seed: 1, numRuns: 500 })
  }

  test('has the requested length', () => {
    assertProperty((password, { length }) =>
      expect(password).toHaveLength(length)
    )
  })

  test('has a class if and only if it is enabled', () => {
    assertProperty((password, { mixedCase, numbers, symbols }) => {
      const presentClasses = [/[a-z]/, /[A-Z]/, /\d/, /\W/].map((pattern) =>
        pattern.test(password)
      )
      expect(presentClasses).toEqual([true, mixedCase, numbers, symbols])
    })
  })
})

test('makes each valid password equally likely', () => {
  // 4^3 - 3^3 - 1^3 = 36 valid passwords, each expected 500 times.
  const policy = {
    type: 'characters',
    length: 3,
    characterClasses: [['a', 'b', 'c'], ['2']]
  }
  const counts = new Map()
  for (const password of generateSamples(policy, 36 * 500)) {
    counts.set(password, (counts.get(password) ?? 0) + 1)
  }
  const chiSquare = [...counts.values()].reduce(
    (sum, count) => sum + (count - 500) ** 2 / 500,
    0
  )

  expect(counts.size).toBe(36)
  // The 99.9th percentile for 35 degrees of freedom.
  expect(chiSquare).toBeLessThan(66.6)
})

test('joins four whole words and appends one digit', () => {
  const policy = {
    type: 'passphrase',
    wordCount: 4,
    words: ['mango'],
    digits: ['7']
  }

  expect(generateSamples(policy, 1)).toEqual(['mango-mango-mango-mango7'])
})

test('throws if the random source fails', () => {
  const policy = createPasswordPolicy(createPresetSettings('standard', false))
  function fillRandomValues() {
    throw new Error('source unavailable')
  }

  expect(() => generatePassword(policy, { fillRandomValues })).toThrow(
    'source unavailable'
  )
})
