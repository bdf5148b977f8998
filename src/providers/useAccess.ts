import { useStore } from 'zustand'
import { getAvailableCheckCount, isProUser } from '../operations/access'
import { useAppContext } from './AppContextProvider'
import { useClockValue } from './useClockValue'

// Each `useStore` call only subscribes to a store that the operation reads.

export function useIsPro(): boolean {
  const context = useAppContext()
  useStore(context.stores.entitlement)
  return useClockValue(() => isProUser(context))
}

/** Returns Infinity for a Pro user. */
export function useAvailableCheckCount(): number {
  const context = useAppContext()
  useStore(context.stores.entitlement)
  useStore(context.stores.dailyUsage)
  return useClockValue(() => getAvailableCheckCount(context))
}
