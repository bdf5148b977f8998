export const LOWERCASE_LETTERS = 'abcdefghijklmnopqrstuvwxyz'
export const UPPERCASE_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'
export const DIGITS = '0123456789'
export const SYMBOLS = '!@#$%^&*'
/** These are on the first symbol page of phone keyboards. */
export const WIFI_SYMBOLS = '!@$&'

/** Drives both the filter and the label of the exclude-ambiguous option. */
export const AMBIGUOUS_CHARACTERS = '0Ol1I'

const AMBIGUOUS_PATTERN = new RegExp(`[${AMBIGUOUS_CHARACTERS}]`)

export function isUnambiguous(text: string): boolean {
  return !AMBIGUOUS_PATTERN.test(text)
}
