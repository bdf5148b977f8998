import type { PasswordPolicy } from './passwordPolicy'

/** Returns log2 of the number of passwords that satisfy `policy`. */
export function computeEntropyBits(policy: PasswordPolicy): number {
  if (policy.type === 'passphrase') {
    return Math.log2(
      policy.words.length ** policy.wordCount * policy.digits.length
    )
  }
  const classSizes = policy.characterClasses.map(({ length }) => length)
  const alphabetSize = classSizes.reduce((sum, size) => sum + size, 0)
  return Math.log2(countPasswords(policy.length, alphabetSize, classSizes))
}

/**
 * Inclusion-exclusion: the passwords that contain a class are all passwords
 * minus those over the alphabet without that class.
 */
function countPasswords(
  length: number,
  alphabetSize: number,
  requiredClassSizes: number[]
): number {
  const [classSize, ...otherClassSizes] = requiredClassSizes
  if (classSize === undefined) return alphabetSize ** length
  return (
    countPasswords(length, alphabetSize, otherClassSizes) -
    countPasswords(length, alphabetSize - classSize, otherClassSizes)
  )
}
