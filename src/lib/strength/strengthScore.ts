import type { PasswordAnalysis } from './analyzePassword'

export const MAX_SCORE = 100
export const FULL_POINTS_LENGTH = 10

const POINTS_PER_CHARACTER = 4
const POINTS_PER_CLASS = 10
const BITS_PER_BONUS_POINT = 5
const MAX_ENTROPY_BONUS = 20
const SEQUENCE_PENALTY = 15
const REPEAT_PENALTY = 10
const MAX_COMMON_SCORE = 10
const MAX_WEAK_SCORE = 39
const MAX_FAIR_SCORE = 69
const MAX_STRONG_SCORE = 89

export type StrengthLabel = 'Weak' | 'Fair' | 'Strong' | 'Very strong'

export function computeStrengthScore(analysis: PasswordAnalysis): number {
  const entropyBonus = Math.floor(analysis.estimatedBits / BITS_PER_BONUS_POINT)
  const points =
    Math.min(analysis.length, FULL_POINTS_LENGTH) * POINTS_PER_CHARACTER +
    analysis.classNames.length * POINTS_PER_CLASS +
    Math.min(entropyBonus, MAX_ENTROPY_BONUS) -
    analysis.sequenceCount * SEQUENCE_PENALTY -
    analysis.repeatCount * REPEAT_PENALTY
  return Math.max(0, Math.min(points, getScoreLimit(analysis)))
}

function getScoreLimit(analysis: PasswordAnalysis): number {
  if (analysis.isCommon) return MAX_COMMON_SCORE
  // The points alone would rate "Password1!" as strong.
  if (analysis.isCommonVariant || analysis.hasLowEntropy) return MAX_WEAK_SCORE
  return MAX_SCORE
}

export function getStrengthLabel(score: number): StrengthLabel {
  if (score <= MAX_WEAK_SCORE) return 'Weak'
  if (score <= MAX_FAIR_SCORE) return 'Fair'
  if (score <= MAX_STRONG_SCORE) return 'Strong'
  return 'Very strong'
}
