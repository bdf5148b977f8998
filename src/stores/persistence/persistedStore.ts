import type { StoreApi } from 'zustand'

/** Has no `setState`, so that each change also reaches the storage. */
export type PersistedStore<State> = Omit<StoreApi<State>, 'setState'> & {
  hydrateState: (storedValues: Map<string, string>) => void
}
