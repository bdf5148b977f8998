import {
  DIGITS,
  LOWERCASE_LETTERS,
  SYMBOLS,
  UPPERCASE_LETTERS,
  WIFI_SYMBOLS
} from './characterSets'
import { getSpokenName, spellPassword } from './spelling'

test('spells letters with their case, digits and symbols', () => {
  expect(spellPassword('k7#V')).toBe('kilo, seven, hash, capital victor')
})

test('has a name for every character that the generator can produce', () => {
  const characters = Array.from(
    `${LOWERCASE_LETTERS}${UPPERCASE_LETTERS}${DIGITS}${SYMBOLS}${WIFI_SYMBOLS}-`
  )

  expect(
    characters.filter((character) => getSpokenName(character) === character)
  ).toEqual([])
})
