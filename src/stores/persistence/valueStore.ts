import type { ZodType } from 'zod'
import { createStore } from 'zustand'
import type { PersistedStore } from './persistedStore'
import { parseRecord, serializeRecord } from './recordFormat'
import type { EnqueueWrite } from './writeQueue'

export type ValueStore<Value> = PersistedStore<Value> & {
  saveChanges: (changes: Partial<Value>) => Promise<void>
}

type ValueStoreOptions<Value> = {
  key: string
  schema: ZodType<Value>
  defaultValue: Value
}

/** Keeps one record under `key`. */
export function createValueStore<Value extends object>(
  enqueueWrite: EnqueueWrite,
  { key, schema, defaultValue }: ValueStoreOptions<Value>
): ValueStore<Value> {
  const { setState, ...store } = createStore<Value>(() => defaultValue)

  function hydrateState(storedValues: Map<string, string>): void {
    const storedValue = storedValues.get(key)
    if (storedValue === undefined) return

    const value = parseRecord(storedValue, schema)
    if (value) {
      setState(value)
    } else {
      // The next change overwrites `key`, so the unreadable value is copied.
      void enqueueWrite((storage) =>
        storage.writeValue(`unreadable/${key}`, storedValue)
      )
    }
  }

  function saveChanges(changes: Partial<Value>): Promise<void> {
    setState(changes)
    const storedValue = serializeRecord(store.getState())
    return enqueueWrite((storage) => storage.writeValue(key, storedValue))
  }

  return { ...store, hydrateState, saveChanges }
}
