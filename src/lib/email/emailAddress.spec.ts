import { parseEmailAddress } from './emailAddress'

test.each([
  ' Name@Example.com ',
  'name@example.com\u00A0\n',
  '\u202Aname@example.com\u202C',
  'name@\u200Bexample.com'
])('normalizes %j', (input) => {
  expect(parseEmailAddress(input)).toEqual({
    isValid: true,
    address: 'name@example.com'
  })
})

test.each([
  'a+b@example.com',
  '#a@example.com',
  "o'neil@example.com",
  'a@xn--mnchen-3ya.de'
])('accepts %s unchanged', (address) => {
  expect(parseEmailAddress(address)).toEqual({ isValid: true, address })
})

test.each([
  '',
  'name',
  'name@example',
  'name@example.com.',
  'a b@example.com',
  'mailto:name@example.com',
  'a@example.com, b@example.com'
])('rejects %j', (input) => {
  expect(parseEmailAddress(input).message).toMatch('Enter one full address')
})

test('names the length limit', () => {
  expect(parseEmailAddress(`${'a'.repeat(250)}@example.com`).message).toMatch(
    'at most 254 characters'
  )
})

test('names a non-ASCII letter as the cause', () => {
  expect(parseEmailAddress('a@münchen.de').message).toMatch('accents')
})
