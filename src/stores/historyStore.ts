import { compareText } from '../lib/compareText'
import {
  historyEntrySchema,
  type HistoryEntry
} from '../lib/history/historyEntry'
import {
  createCollectionStore,
  type CollectionStore
} from './persistence/collectionStore'
import type { EnqueueWrite } from './persistence/writeQueue'

/** Entries are sorted newest first. */
export function createHistoryStore(
  enqueueWrite: EnqueueWrite
): CollectionStore<HistoryEntry> {
  return createCollectionStore(enqueueWrite, {
    keyPrefix: 'history/',
    schema: historyEntrySchema,
    compareItems: (left, right) => compareText(right.checkedAt, left.checkedAt)
  })
}
