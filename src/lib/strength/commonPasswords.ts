import commonPasswordList from './generated/commonPasswords.json'

const COMMON_PASSWORDS = new Set(commonPasswordList)
const MIN_BASE_WORD_LENGTH = 4
const FIRST_TO_LAST_LETTER_PATTERN = /\p{L}.*\p{L}/u
const LETTER_BY_SUBSTITUTE: Record<string, string> = {
  '@': 'a',
  '4': 'a',
  '3': 'e',
  '1': 'i',
  '0': 'o',
  $: 's',
  '5': 's'
}

export function isCommonPassword(password: string): boolean {
  return COMMON_PASSWORDS.has(password.toLowerCase())
}

/** Detects a common password with affixes or substitutes, as in "P@ssw0rd1!". */
export function isCommonPasswordVariant(password: string): boolean {
  const letterSpan = password.match(FIRST_TO_LAST_LETTER_PATTERN)?.[0] ?? ''
  const baseWord = letterSpan.replace(
    /[\d@$]/g,
    (character) => LETTER_BY_SUBSTITUTE[character] ?? character
  )
  return (
    isCommonPassword(baseWord) &&
    baseWord.length >= MIN_BASE_WORD_LENGTH &&
    baseWord.length * 2 >= Array.from(password).length
  )
}
