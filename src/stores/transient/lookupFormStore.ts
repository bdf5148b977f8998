import { createStore, type StoreApi } from 'zustand'

type Lookup<Result> =
  | { status: 'idle' }
  | { status: 'invalid'; message: string }
  | { status: 'pending' }
  | { status: 'failed' }
  | { status: 'succeeded'; result: Result }

type LookupFormState<Result> = { input: string; lookup: Lookup<Result> }

export type LookupFormStore<Result> = StoreApi<LookupFormState<Result>> & {
  /** Also discards the lookup, so a result never outlives its input. */
  setInput: (input: string) => void
  rejectInput: (message: string) => void
  /**
   * Resolves to null if a lookup is already pending, `fetchResult` rejects or
   * the input changes first.
   */
  runLookup: (fetchResult: () => Promise<Result>) => Promise<Result | null>
}

/** One text field and the request that belongs to its current text. */
export function createLookupFormStore<Result>(): LookupFormStore<Result> {
  const store = createStore<LookupFormState<Result>>(() => ({
    input: '',
    lookup: { status: 'idle' }
  }))

  async function runLookup(
    fetchResult: () => Promise<Result>
  ): Promise<Result | null> {
    if (store.getState().lookup.status === 'pending') return null

    const pendingLookup: Lookup<Result> = { status: 'pending' }
    store.setState({ lookup: pendingLookup })
    const result = await fetchResult().catch(() => null)
    if (store.getState().lookup !== pendingLookup) return null

    store.setState({
      lookup:
        result === null ? { status: 'failed' } : { status: 'succeeded', result }
    })
    return result
  }

  return {
    ...store,
    setInput: (input) => store.setState({ input, lookup: { status: 'idle' } }),
    rejectInput: (message) =>
      store.setState({ lookup: { status: 'invalid', message } }),
    runLookup
  }
}
