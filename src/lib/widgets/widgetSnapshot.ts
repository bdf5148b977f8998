import type { WidgetSnapshot } from '../../services/widgets'
import type { HistoryEntry } from '../history/historyEntry'
import {
  countCompromisedEntries,
  describeCompromisedCount,
  STATUS_LABELS
} from '../history/historySummary'

/** `entries` must be sorted newest first. */
export function computeWidgetSnapshot(
  entries: readonly HistoryEntry[],
  isPro: boolean
): WidgetSnapshot {
  if (!isPro) {
    return {
      status: 'locked',
      caption: 'Leaklight',
      headline: 'Unlock with Pro',
      detail: 'Widgets are part of Pro'
    }
  }
  const latestEntry = entries[0]
  if (!latestEntry) {
    return {
      status: 'empty',
      caption: 'Leaklight',
      headline: 'No checks yet',
      detail: 'Tap to check a password'
    }
  }
  return {
    status: latestEntry.status,
    caption: 'Last check',
    headline: STATUS_LABELS[latestEntry.status],
    detail: describeCompromisedCount(countCompromisedEntries(entries))
  }
}
