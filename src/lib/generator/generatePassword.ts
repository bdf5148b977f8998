import type { RandomSource } from '../../services/randomSource'
import type {
  CharacterPolicy,
  PassphrasePolicy,
  PasswordPolicy
} from './passwordPolicy'
import { sampleItems } from './sampleItems'

/** Every password that satisfies `policy` is equally likely. */
export function generatePassword(
  policy: PasswordPolicy,
  randomSource: RandomSource
): string {
  return policy.type === 'passphrase'
    ? generatePassphrase(policy, randomSource)
    : generateCharacters(policy, randomSource)
}

function generatePassphrase(
  { words, wordCount, digits }: PassphrasePolicy,
  randomSource: RandomSource
): string {
  const phrase = sampleItems(words, wordCount, randomSource).join('-')
  const [digit] = sampleItems(digits, 1, randomSource)
  return `${phrase}${digit}`
}

function generateCharacters(
  { characterClasses, length }: CharacterPolicy,
  randomSource: RandomSource
): string {
  const alphabet = characterClasses.flat()
  // A candidate that lacks a class is discarded whole. Inserting the missing
  // character would make some passwords more likely than others.
  while (true) {
    const candidate = sampleItems(alphabet, length, randomSource)
    const hasEveryClass = characterClasses.every((characterClass) =>
      candidate.some((character) => characterClass.includes(character))
    )
    if (hasEveryClass) return candidate.join('')
  }
}
