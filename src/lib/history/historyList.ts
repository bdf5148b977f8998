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

/** `entries` must be sorted newest first. */
export function insertDayHeadings(
  entries: readonly HistoryEntry[],
  startOfToday: Date
): (DayHeading | HistoryEntry)[] {
  // UTC timestamps sort as text, which avoids one Date for each entry.
  const todayTimestamp = startOfToday.toISOString()
  const yesterdayTimestamp = addDays(startOfToday, -1).toISOString()

  function getHeading({ checkedAt }: HistoryEntry): DayHeading {
    if (checkedAt >= todayTimestamp) return 'Today'
    return checkedAt >= yesterdayTimestamp ? 'Yesterday' : 'Earlier'
  }

  const items: (DayHeading | HistoryEntry)[] = []
  let previousHeading: DayHeading | undefined
  for (const entry of entries) {
    const heading = getHeading(entry)
    if (heading !== previousHeading) items.push(heading)
    items.push(entry)
    previousHeading = heading
  }
  return items
}
