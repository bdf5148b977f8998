import { createHash } from 'node:crypto'
import fc from 'fast-check'
import { hashPassword, isPasswordTooLong, splitHash } from './passwordHash'

function hashWithNode(password) {
  return createHash('sha1').update(password, 'utf8').digest('hex').toUpperCase()
}

test('splits the hash of "password" after 5 characters', () => {
  expect(splitHash(hashPassword('password'))).toEqual({
    prefix: '5BAA6',
    suffix: '1E4C9B93F3F0682250B6CF8331B7EE68FD8'
  })
})

test.each(['p🔑ss', 'mañana', 'man\u0303ana', 'password ', ' password'])(
  'hashes %j as typed',
  (password) => {
    expect(hashPassword(password)).toBe(hashWithNode(password))
  }
)

test('hashes any Unicode text as UTF-8', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', size: 'medium' }), (password) => {
      expect(hashPassword(password)).toBe(hashWithNode(password))
    }),
    { seed: 1 }
  )
})

test.each([
  ['a', 1024, false],
  ['a', 1025, true],
  ['🔑', 1024, false],
  ['🔑', 1025, true]
])(
  'limits the length in code points: %s × %i',
  (character, count, expected) => {
    expect(isPasswordTooLong(character.repeat(count))).toBe(expected)
  }
)
