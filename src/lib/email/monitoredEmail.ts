import * as z from 'zod'
import type { BreachRecord } from '../../api/generated'

export const monitoredEmailSchema = z.object({
  id: z.string(),
  address: z.string(),
  lastCheckedAt: z.iso.datetime(),
  knownBreachNames: z.array(z.string()),
  /** The known breaches that a refresh found and the user has not opened. */
  unseenBreachNames: z.array(z.string())
})

export type MonitoredEmail = z.infer<typeof monitoredEmailSchema>

export function findByAddress(
  emails: readonly MonitoredEmail[],
  address: string
): MonitoredEmail | undefined {
  return emails.find((email) => email.address === address)
}

export function listUnknownBreaches(
  email: MonitoredEmail,
  breaches: BreachRecord[]
): BreachRecord[] {
  const knownNames = new Set(email.knownBreachNames)
  return breaches.filter(({ name }) => !knownNames.has(name))
}

/** Only adds names, so a shorter answer never causes a second alert. */
export function mergeBreaches(
  email: MonitoredEmail,
  breaches: BreachRecord[],
  checkedAt: Date
): MonitoredEmail {
  const newNames = listUnknownBreaches(email, breaches).map(({ name }) => name)
  return {
    ...email,
    lastCheckedAt: checkedAt.toISOString(),
    knownBreachNames: [...email.knownBreachNames, ...newNames],
    unseenBreachNames: [...email.unseenBreachNames, ...newNames]
  }
}
