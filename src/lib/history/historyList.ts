import { addDays } from 'date-fns/addDays'
import type { CheckStatus, HistoryEntry } from './historyEntry'

const FREE_HISTORY_LIMIT = 20

export type HistoryFilter = 'all' | CheckStatus

type DayHeading = 'Today' | 'Yesterday' | 'Earlier'

/** `entries` must be sorted newest first. */
export function getVisibleEntries(
  entries: readonly HistoryEntry[],
  isPro: boolean
): readonly HistoryEntry[] {
  return isPro ? entries : entries.slice(0, FREE_HISTORY_LIMIT)
}

export function filterEntries(
  entries: readonly HistoryEntry[],
  filter: HistoryFilter
): readonly HistoryEntry[] {
  return filter === 'all'
    ? entries
    : entries.filter(({ status }) => status === filter)
}

function countEntriesSince(
  entries: readonly HistoryEntry[],
  time: Date
): number {
  // UTC timestamps sort as text, which avoids one Date for each entry.
  const timestamp = time.toISOString()
  const olderIndex = entries.findIndex(({ checkedAt }) => checkedAt < timestamp)
  return olderIndex === -1 ? entries.length : olderIndex
}

/** `entries` must be sorted newest first. */
export function insertDayHeadings(
  entries: readonly HistoryEntry[],
  startOfToday: Date
): (DayHeading | HistoryEntry)[] {
  const yesterdayIndex = countEntriesSince(entries, startOfToday)
  const earlierIndex = countEntriesSince(entries, addDays(startOfToday, -1))

  // Inserting from the end keeps the lower indexes valid.
  const items: (DayHeading | HistoryEntry)[] = entries.slice()
  if (earlierIndex < entries.length) items.splice(earlierIndex, 0, 'Earlier')
  if (yesterdayIndex < earlierIndex)
    items.splice(yesterdayIndex, 0, 'Yesterday')
  if (yesterdayIndex > 0) items.unshift('Today')
  return items
}
