import { useState } from 'react'
import { useStore } from 'zustand'
import type { HistoryEntry } from '../../lib/history/historyEntry'
import { useAppContext } from '../../providers/AppContextProvider'

/** Still returns a deleted entry, so its screen is not blank as it closes. */
export function useHistoryEntry(entryId: string): HistoryEntry | undefined {
  const { history } = useAppContext().stores
  const entry = useStore(history, (entries) =>
    entries.find(({ id }) => id === entryId)
  )
  const [initialEntry] = useState(entry)
  return entry ?? initialEntry
}
