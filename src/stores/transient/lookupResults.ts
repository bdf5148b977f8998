import type { BreachRecord } from '../../api/generated'
import type { HistoryEntry } from '../../lib/history/historyEntry'

export type PasswordResult = Pick<
  HistoryEntry,
  'hashHex' | 'status' | 'breachCount'
>

export type EmailResult = {
  address: string
  /** Newest first. */
  breaches: BreachRecord[]
  /** For a monitored address, the breaches that the user had not seen. */
  newBreachNames: string[]
}
