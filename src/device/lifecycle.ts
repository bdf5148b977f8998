import { AppState, type AppStateStatus } from 'react-native'
import type { Lifecycle, LifecycleEvent } from '../services/lifecycle'

// iOS reports `inactive` under Face ID, AutoFill and permission prompts. The
// user has not left the app, so that state maps to no event.
const APP_STATE_BY_EVENT: Record<LifecycleEvent, AppStateStatus> = {
  foreground: 'active',
  background: 'background'
}

export const appStateLifecycle: Lifecycle = {
  subscribe: (event, listener) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === APP_STATE_BY_EVENT[event]) listener()
    })
    return () => subscription.remove()
  }
}
