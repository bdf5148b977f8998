import type { Stores } from '../stores/createStores'
import type { AppContext } from './appContext'

type Operation<Arguments extends unknown[]> = (
  context: AppContext,
  ...args: Arguments
) => Promise<void>

/** Makes the calls of `operation` on the same stores run one at a time. */
export function serializeOperation<Arguments extends unknown[]>(
  operation: Operation<Arguments>
): Operation<Arguments> {
  const lastCalls = new WeakMap<Stores, Promise<unknown>>()

  return (context, ...args) => {
    const call = Promise.allSettled([lastCalls.get(context.stores)]).then(() =>
      operation(context, ...args)
    )
    lastCalls.set(context.stores, call)
    return call
  }
}
