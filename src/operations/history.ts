import type { HistoryEntry } from '../lib/history/historyEntry'
import type { AppContext } from './appContext'

/** Deletes `entry` and offers to undo that in a toast. */
export async function deleteHistoryEntry(
  { services, stores }: AppContext,
  entry: HistoryEntry
): Promise<void> {
  function restoreEntry(): void {
    const wasCheckedAgain = stores.history
      .getState()
      .some(({ hashHex }) => hashHex === entry.hashHex)
    if (!wasCheckedAgain) void stores.history.saveItem(entry)
  }

  services.haptics.playFeedback('impact')
  stores.toast.showSuccess('Entry deleted', {
    label: 'Undo',
    onPress: restoreEntry
  })
  await stores.history.removeItem(entry.id)
}

export async function clearHistory({
  services,
  stores
}: AppContext): Promise<void> {
  services.haptics.playFeedback('impact')
  stores.toast.showSuccess('History cleared')
  await stores.history.removeAllItems()
}
