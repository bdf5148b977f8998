import fc from 'fast-check'
import { evaluateStrength } from './evaluateStrength'
import commonPasswords from './generated/commonPasswords.json'
import { getStrengthLabel } from './strengthScore'

function listFailedLabels(password) {
  return evaluateStrength(password)
    .checks.filter(({ passed }) => !passed)
    .map(({ label }) => label)
}

test.each([
  ['', 0],
  ['password', 10],
  ['PASSWORD', 10],
  ['654321', 10],
  ['aaaa1234', 29],
  ['Password1!', 39],
  ['P@ssw0rd2027!', 39],
  ['Summer2024!', 39],
  ['Aa1!Aa1!Aa1!', 39],
  ['Password1!Password1!', 39],
  ['Tokrvun1234', 64],
  ['k7#Vq2mX@9tRw!4e', 100]
])('scores %j as %i', (password, expectedScore) => {
  expect(evaluateStrength(password).score).toBe(expectedScore)
})

test.each([
  ['password', 'A common password'],
  ['Password1!', 'Built on a common password'],
  ['Aa1!Aa1!Aa1!', 'Too easy to guess']
])(
  'explains the score limit of %s in the checklist',
  (password, expectedLabel) => {
    expect(listFailedLabels(password)).toContain(expectedLabel)
  }
)

test('does not treat a common word under half of the password as a variant', () => {
  expect(listFailedLabels('Love#8305-7719')).toEqual([])
})

test('does not also pass a variant as "Not a common password"', () => {
  const labels = evaluateStrength('Password1!').checks.map(({ label }) => label)

  expect(labels).not.toContain('Not a common password')
})

test('counts the length in code points', () => {
  expect(listFailedLabels('🔑🌵🚲🎈🍋')).toContain('Fewer than 10 characters')
})

test('counts an accented letter as a letter', () => {
  expect(listFailedLabels('mañana')).toContain('No symbol')
})

test('limits each of the 10,000 common passwords to 10', () => {
  const limitedPasswords = commonPasswords.filter(
    (password) => evaluateStrength(password).score <= 10
  )

  expect(new Set(limitedPasswords).size).toBe(10_000)
})

test('scores any text as an integer from 0 to 100', () => {
  const validScores = Array.from({ length: 101 }, (_, score) => score)
  fc.assert(
    fc.property(fc.string({ unit: 'binary', size: 'medium' }), (password) => {
      expect(validScores).toContain(evaluateStrength(password).score)
    }),
    { seed: 1 }
  )
})

test.each([
  [39, 'Weak'],
  [40, 'Fair'],
  [69, 'Fair'],
  [70, 'Strong'],
  [89, 'Strong'],
  [90, 'Very strong']
])('labels %i as %s', (score, expectedLabel) => {
  expect(getStrengthLabel(score)).toBe(expectedLabel)
})
