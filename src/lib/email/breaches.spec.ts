import { describePasswordExposure } from './breaches'

const WITH_PASSWORDS = { dataClasses: ['Passwords'] }
const WITHOUT_PASSWORDS = { dataClasses: ['Password hints'] }

test.each([
  ['No passwords were reported exposed.', [WITHOUT_PASSWORDS]],
  ['It exposed passwords.', [WITH_PASSWORDS]],
  ['1 of them exposed passwords.', [WITH_PASSWORDS, WITHOUT_PASSWORDS]],
  ['Both exposed passwords.', [WITH_PASSWORDS, WITH_PASSWORDS]],
  [
    'All of them exposed passwords.',
    [WITH_PASSWORDS, WITH_PASSWORDS, WITH_PASSWORDS]
  ]
])('returns "%s"', (expectedText, breaches) => {
  expect(describePasswordExposure(breaches)).toBe(expectedText)
})
