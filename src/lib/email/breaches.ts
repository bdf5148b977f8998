import type { BreachRecord } from '../../api/generated'
import { compareText } from '../compareText'

const PASSWORD_DATA_CLASSES = ['Passwords', 'Historical passwords']

export function isPasswordDataClass(dataClass: string): boolean {
  return PASSWORD_DATA_CLASSES.includes(dataClass)
}

export function sortNewestFirst(breaches: BreachRecord[]): BreachRecord[] {
  return [...breaches].sort((left, right) =>
    compareText(right.breachDate, left.breachDate)
  )
}

/** `breaches` must not be empty. */
export function describePasswordExposure(breaches: BreachRecord[]): string {
  const totalCount = breaches.length
  const exposedCount = breaches.filter(({ dataClasses }) =>
    dataClasses.some(isPasswordDataClass)
  ).length

  if (exposedCount === 0) return 'No passwords were reported exposed.'
  if (exposedCount < totalCount)
    return `${exposedCount} of them exposed passwords.`
  if (totalCount === 1) return 'It exposed passwords.'
  return totalCount === 2
    ? 'Both exposed passwords.'
    : 'All of them exposed passwords.'
}
