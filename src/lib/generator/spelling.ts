import { DIGITS, LOWERCASE_LETTERS, UPPERCASE_LETTERS } from './characterSets'

export type CharacterType = 'lowercase' | 'uppercase' | 'digit' | 'symbol'

const SPOKEN_NAMES: Record<string, string> = {
  a: 'alpha',
  b: 'bravo',
  c: 'charlie',
  d: 'delta',
  e: 'echo',
  f: 'foxtrot',
  g: 'golf',
  h: 'hotel',
  i: 'india',
  j: 'juliet',
  k: 'kilo',
  l: 'lima',
  m: 'mike',
  n: 'november',
  o: 'oscar',
  p: 'papa',
  q: 'quebec',
  r: 'romeo',
  s: 'sierra',
  t: 'tango',
  u: 'uniform',
  v: 'victor',
  w: 'whiskey',
  x: 'x-ray',
  y: 'yankee',
  z: 'zulu',
  '0': 'zero',
  '1': 'one',
  '2': 'two',
  '3': 'three',
  '4': 'four',
  '5': 'five',
  '6': 'six',
  '7': 'seven',
  '8': 'eight',
  '9': 'nine',
  '!': 'exclamation',
  '@': 'at sign',
  '#': 'hash',
  $: 'dollar',
  '%': 'percent',
  '^': 'caret',
  '&': 'ampersand',
  '*': 'asterisk',
  '-': 'hyphen'
}

export function getCharacterType(character: string): CharacterType {
  if (LOWERCASE_LETTERS.includes(character)) return 'lowercase'
  if (UPPERCASE_LETTERS.includes(character)) return 'uppercase'
  if (DIGITS.includes(character)) return 'digit'
  return 'symbol'
}

export function getSpokenName(character: string): string {
  return SPOKEN_NAMES[character.toLowerCase()] ?? character
}

/** Returns, for example, "capital victor" for "V" and "kilo" for "k". */
export function spellCharacter(character: string): string {
  const name = getSpokenName(character)
  return getCharacterType(character) === 'uppercase' ? `capital ${name}` : name
}

export function spellPassword(password: string): string {
  return Array.from(password, spellCharacter).join(', ')
}
