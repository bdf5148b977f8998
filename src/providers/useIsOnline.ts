import { useSyncExternalStore } from 'react'
import { useAppContext } from './AppContextProvider'

export function useIsOnline(): boolean {
  const { connectivity } = useAppContext().services
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline)
}
