import type { ZodType } from 'zod'
import { createStore } from 'zustand'
import type { PersistedStore } from './persistedStore'
import { parseRecord, serializeRecord } from './recordFormat'
import type { EnqueueWrite } from './writeQueue'

export type CollectionStore<Item> = PersistedStore<readonly Item[]> & {
  /** Adds `item`, or replaces the item with the same `id`. */
  saveItem: (item: Item) => Promise<void>
  removeItem: (id: string) => Promise<void>
  /** Also removes the stored records that could not be parsed. */
  removeAllItems: () => Promise<void>
}

type CollectionStoreOptions<Item> = {
  keyPrefix: string
  schema: ZodType<Item>
  compareItems: (left: Item, right: Item) => number
}

/**
 * Keeps a sorted list with one storage key for each item. A change writes one
 * small value, and an invalid record does not affect the others.
 */
export function createCollectionStore<Item extends { id: string }>(
  enqueueWrite: EnqueueWrite,
  { keyPrefix, schema, compareItems }: CollectionStoreOptions<Item>
): CollectionStore<Item> {
  const { setState, ...store } = createStore<readonly Item[]>(() => [])

  function replaceItems(items: Item[]): void {
    setState(items, true)
  }

  function hydrateState(storedValues: Map<string, string>): void {
    const items: Item[] = []
    storedValues.forEach((storedValue, key) => {
      const item = key.startsWith(keyPrefix) && parseRecord(storedValue, schema)
      if (item) items.push(item)
    })
    replaceItems(items.sort(compareItems))
  }

  function saveItem(item: Item): Promise<void> {
    const items = store.getState().filter(({ id }) => id !== item.id)
    const nextIndex = items.findIndex((other) => compareItems(item, other) <= 0)
    items.splice(nextIndex === -1 ? items.length : nextIndex, 0, item)
    replaceItems(items)
    return enqueueWrite((storage) =>
      storage.writeValue(keyPrefix + item.id, serializeRecord(item))
    )
  }

  function removeItem(id: string): Promise<void> {
    replaceItems(store.getState().filter((item) => item.id !== id))
    return enqueueWrite((storage) => storage.removeValues([keyPrefix + id]))
  }

  function removeAllItems(): Promise<void> {
    replaceItems([])
    return enqueueWrite(async (storage) => {
      const keys = Array.from((await storage.readAllValues()).keys())
      await storage.removeValues(
        keys.filter((key) => key.startsWith(keyPrefix))
      )
    })
  }

  return { ...store, hydrateState, saveItem, removeItem, removeAllItems }
}
