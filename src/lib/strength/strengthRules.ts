import type { PasswordAnalysis } from './analyzePassword'
import { FULL_POINTS_LENGTH } from './strengthScore'

type StrengthRule = {
  isViolated: (analysis: PasswordAnalysis) => boolean
  /** Absent for a rule that the checklist shows only when it is violated. */
  passedLabel?: string
  failedLabel: string
  advice: string
}

const COMMON_PASSWORD_RULE: StrengthRule = {
  isViolated: ({ isCommon }) => isCommon,
  failedLabel: 'A common password',
  advice: 'It is one of the most common passwords.'
}

const COMMON_VARIANT_RULE: StrengthRule = {
  isViolated: ({ isCommonVariant }) => isCommonVariant,
  passedLabel: 'Not a common password',
  failedLabel: 'Built on a common password',
  advice: 'Small changes to a common password are guessed first.'
}

const COMPOSITION_RULES: StrengthRule[] = [
  {
    isViolated: ({ sequenceCount }) => sequenceCount > 0,
    passedLabel: 'No sequences',
    failedLabel: 'Has a sequence, like abc or 123',
    advice: 'Break up the sequence to make it harder to guess.'
  },
  {
    isViolated: ({ repeatCount }) => repeatCount > 0,
    passedLabel: 'No repeated characters',
    failedLabel: 'Has repeated characters, like aaa',
    advice: 'Swap the repeated characters for different ones.'
  },
  {
    isViolated: ({ length }) => length < FULL_POINTS_LENGTH,
    passedLabel: `${FULL_POINTS_LENGTH} characters or more`,
    failedLabel: `Fewer than ${FULL_POINTS_LENGTH} characters`,
    advice: 'Make it longer. Length helps the most.'
  },
  {
    isViolated: ({ hasLowEntropy }) => hasLowEntropy,
    failedLabel: 'Too easy to guess',
    advice: 'Add more characters that follow no pattern.'
  },
  {
    isViolated: ({ classNames }) =>
      !classNames.includes('lowercase') || !classNames.includes('uppercase'),
    passedLabel: 'Upper and lower case',
    failedLabel: 'No mix of upper and lower case',
    advice: 'Mix capital and small letters to make it stronger.'
  },
  {
    isViolated: ({ classNames }) => !classNames.includes('digit'),
    passedLabel: 'Has a number',
    failedLabel: 'No number',
    advice: 'Add a number to make it stronger.'
  },
  {
    isViolated: ({ classNames }) => !classNames.includes('symbol'),
    passedLabel: 'Has a symbol',
    failedLabel: 'No symbol',
    advice: 'Add a symbol to make it stronger.'
  }
]

/** In order of severity: the first violated rule supplies the advice. */
export function listApplicableRules({
  isCommon
}: PasswordAnalysis): StrengthRule[] {
  return [
    isCommon ? COMMON_PASSWORD_RULE : COMMON_VARIANT_RULE,
    ...COMPOSITION_RULES
  ]
}
