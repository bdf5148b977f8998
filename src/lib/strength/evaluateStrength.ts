import { analyzePassword } from './analyzePassword'
import { listApplicableRules } from './strengthRules'
import { computeStrengthScore } from './strengthScore'

type StrengthCheck = { label: string; passed: boolean }

type StrengthResult = {
  score: number
  /** Failed checks come first. */
  checks: StrengthCheck[]
  advice: string
}

export function evaluateStrength(password: string): StrengthResult {
  const analysis = analyzePassword(password)
  const rules = listApplicableRules(analysis)
  const violatedRules = rules.filter((rule) => rule.isViolated(analysis))
  const passedLabels = rules
    .filter((rule) => !violatedRules.includes(rule))
    .flatMap((rule) => rule.passedLabel ?? [])

  return {
    score: computeStrengthScore(analysis),
    checks: [
      ...violatedRules.map((rule) => ({
        label: rule.failedLabel,
        passed: false
      })),
      ...passedLabels.map((label) => ({ label, passed: true }))
    ],
    advice: violatedRules[0]?.advice ?? 'Long, varied and free of patterns.'
  }
}
