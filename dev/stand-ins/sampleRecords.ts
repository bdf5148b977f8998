import { subHours } from 'date-fns/subHours'
import { getLocalDate } from '../../src/lib/dates'
import type { MonitoredEmail } from '../../src/lib/email/monitoredEmail'
import type { HistoryEntry } from '../../src/lib/history/historyEntry'
import { hashPassword } from '../../src/lib/range/passwordHash'
import type { AppContext } from '../../src/operations/appContext'
import { SAMPLE_PURCHASE } from './fakeBilling'
import { SAMPLE_BREACHES } from './sampleApi'
import { SAMPLE_TIME } from './sampleTime'

/** Writes records before the app starts. */
export type Seed = (stores: AppContext['stores']) => Promise<unknown>

const SAMPLE_RESULTS = [
  { status: 'compromised', breachCount: 3_861_493, score: 10 },
  { status: 'safe', breachCount: 0, score: 100 },
  { status: 'safe', breachCount: 0, score: 64 },
  { status: 'compromised', breachCount: 12, score: 39 },
  { status: 'safe', breachCount: 0, score: 86 }
] as const

/** Index 0 is the newest entry, and has the hash of "password". */
export function createSampleEntry(index: number): HistoryEntry {
  return {
    ...SAMPLE_RESULTS[index % SAMPLE_RESULTS.length]!,
    id: `entry-${index}`,
    hashHex: hashPassword(index === 0 ? 'password' : `sample-${index}`),
    checkedAt: subHours(SAMPLE_TIME, index * 8.6).toISOString()
  }
}

export function seedHistory(entryCount: number): Seed {
  return ({ history }) => {
    const entries = Array.from({ length: entryCount }, (_, index) =>
      createSampleEntry(index)
    )
    return Promise.all(entries.reverse().map(history.saveItem))
  }
}

export function seedPro(verifiedAt: Date = SAMPLE_TIME): Seed {
  return ({ entitlement }) =>
    entitlement.saveChanges({
      isPro: true,
      productId: 'pro',
      verifiedAt: verifiedAt.toISOString(),
      purchase: SAMPLE_PURCHASE
    })
}

export function seedUsage(passwordChecks: number): Seed {
  return ({ dailyUsage }) =>
    dailyUsage.saveChanges({
      dateLocal: getLocalDate(SAMPLE_TIME),
      passwordChecks
    })
}

export function seedMonitoredEmail(
  overrides: Partial<MonitoredEmail> = {}
): Seed {
  return ({ monitoredEmails }) =>
    monitoredEmails.saveItem({
      id: `email-${monitoredEmails.getState().length}`,
      address: 'name@example.com',
      lastCheckedAt: subHours(SAMPLE_TIME, 2).toISOString(),
      knownBreachNames: SAMPLE_BREACHES.map(({ name }) => name),
      unseenBreachNames: [],
      ...overrides
    })
}

export function seedQuietHours(): Seed {
  return ({ notificationPrefs }) =>
    notificationPrefs.saveChanges({ quietEnabled: true })
}

export function seedWaitlistSignup(): Seed {
  return ({ waitlist }) =>
    waitlist.saveChanges({ joined: true, joinedAt: SAMPLE_TIME.toISOString() })
}
