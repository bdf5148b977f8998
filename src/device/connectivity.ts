import NetInfo from '@react-native-community/netinfo'
import type { Connectivity } from '../services/connectivity'

export function createConnectivity(): Connectivity {
  const listeners = new Set<() => void>()
  let isOnline = true

  // By default NetInfo polls a third-party URL from its first subscription on.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline
    isOnline = isConnected !== false
    if (isOnline !== wasOnline) listeners.forEach((listener) => listener())
  })

  return {
    isOnline: () => isOnline,
    subscribe: (listener) => {
      listeners.add(listener)
      return () => {
        listeners.delete(listener)
      }
    }
  }
}
