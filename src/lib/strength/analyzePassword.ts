import { isCommonPassword, isCommonPasswordVariant } from './commonPasswords'
import {
  collapseRepeatedBlocks,
  computeEffectiveLength,
  countRepeats,
  findRepeatedBlock,
  findSequences
} from './patterns'

const MIN_ESTIMATED_BITS = 36

const CHARACTER_CLASSES = [
  { name: 'lowercase', pattern: /\p{Ll}/u, poolSize: 26 },
  { name: 'uppercase', pattern: /\p{Lu}/u, poolSize: 26 },
  { name: 'digit', pattern: /\d/, poolSize: 10 },
  { name: 'symbol', pattern: /[^\p{Ll}\p{Lu}\d]/u, poolSize: 33 }
] as const

export type PasswordAnalysis = {
  /** In code points. */
  length: number
  classNames: (typeof CHARACTER_CLASSES)[number]['name'][]
  sequenceCount: number
  repeatCount: number
  estimatedBits: number
  hasLowEntropy: boolean
  isCommon: boolean
  isCommonVariant: boolean
}

export function analyzePassword(password: string): PasswordAnalysis {
  const classes = CHARACTER_CLASSES.filter(({ pattern }) =>
    pattern.test(password)
  )
  const poolSize = classes.reduce((sum, item) => sum + item.poolSize, 0)
  const collapsedPassword = collapseRepeatedBlocks(password)
  const estimatedBits =
    computeEffectiveLength(collapsedPassword) * Math.log2(Math.max(poolSize, 1))

  return {
    length: Array.from(password).length,
    classNames: classes.map(({ name }) => name),
    sequenceCount: findSequences(password).length,
    repeatCount: countRepeats(password),
    estimatedBits,
    hasLowEntropy: estimatedBits < MIN_ESTIMATED_BITS,
    isCommon: isCommonPassword(password),
    isCommonVariant: [password, findRepeatedBlock(password)].some(
      isCommonPasswordVariant
    )
  }
}
