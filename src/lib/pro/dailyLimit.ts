import { getLocalDate } from '../dates'

export const FREE_DAILY_CHECK_LIMIT = 5

export type DailyUsage = { dateLocal: string; passwordChecks: number }

function getUsedCheckCount(usage: DailyUsage, now: Date): number {
  return usage.dateLocal === getLocalDate(now) ? usage.passwordChecks : 0
}

export function getRemainingCheckCount(usage: DailyUsage, now: Date): number {
  return Math.max(0, FREE_DAILY_CHECK_LIMIT - getUsedCheckCount(usage, now))
}

export function incrementUsage(usage: DailyUsage, now: Date): DailyUsage {
  return {
    dateLocal: getLocalDate(now),
    passwordChecks: getUsedCheckCount(usage, now) + 1
  }
}
