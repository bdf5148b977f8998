import {
  DIGITS,
  isUnambiguous,
  LOWERCASE_LETTERS,
  SYMBOLS,
  UPPERCASE_LETTERS,
  WIFI_SYMBOLS
} from './characterSets'
import passphraseWords from './generated/passphraseWords.json'
import {
  getLengthRange,
  hasValidLength,
  PRESET_IDS,
  type GeneratorSettings
} from './presets'

const PASSPHRASE_WORD_COUNT = 4
const UNAMBIGUOUS_WORDS = passphraseWords.filter(isUnambiguous)

/** `length` characters, with at least one from each disjoint class. */
export type CharacterPolicy = {
  type: 'characters'
  length: number
  characterClasses: string[][]
}

/** `wordCount` hyphen-separated words, followed by one digit. */
export type PassphrasePolicy = {
  type: 'passphrase'
  wordCount: number
  words: string[]
  digits: string[]
}

/** The set of valid outputs. Generation and entropy both derive from it. */
export type PasswordPolicy = CharacterPolicy | PassphrasePolicy

export function createPasswordPolicy(
  settings: GeneratorSettings
): PasswordPolicy {
  validateSettings(settings)
  const { preset, length, excludeAmbiguous } = settings

  function listAllowedCharacters(characterSet: string): string[] {
    const characters = Array.from(characterSet)
    return excludeAmbiguous ? characters.filter(isUnambiguous) : characters
  }

  if (preset === 'memorable') {
    return {
      type: 'passphrase',
      wordCount: PASSPHRASE_WORD_COUNT,
      words: excludeAmbiguous ? UNAMBIGUOUS_WORDS : passphraseWords,
      digits: listAllowedCharacters(DIGITS)
    }
  }
  return {
    type: 'characters',
    length,
    characterClasses: listEnabledSets(settings).map(listAllowedCharacters)
  }
}

function listEnabledSets(settings: GeneratorSettings): string[] {
  if (settings.preset === 'pin') return [DIGITS]

  const characterSets = [LOWERCASE_LETTERS]
  if (settings.mixedCase) characterSets.push(UPPERCASE_LETTERS)
  if (settings.numbers) characterSets.push(DIGITS)
  if (settings.symbols) {
    characterSets.push(settings.preset === 'wifi' ? WIFI_SYMBOLS : SYMBOLS)
  }
  return characterSets
}

function validateSettings(settings: GeneratorSettings): void {
  if (!PRESET_IDS.includes(settings.preset)) {
    throw new RangeError(
      `preset must be one of ${PRESET_IDS.join(', ')}, got ${settings.preset}`
    )
  }
  if (!hasValidLength(settings)) {
    const { min, max } = getLengthRange(settings.preset)
    throw new RangeError(
      `length must be an integer between ${min} and ${max}, got ${settings.length}`
    )
  }
}
