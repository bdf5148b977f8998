import { createStore, type StoreApi } from 'zustand'

export type UpgradeReason =
  | 'settings'
  | 'dailyLimit'
  | 'preset'
  | 'history'
  | 'scores'
  | 'monitoring'
  | 'widgets'

type UpgradeSheetState = { isOpen: boolean; reason: UpgradeReason }

type UpgradeSheetStore = StoreApi<UpgradeSheetState> & {
  openSheet: (reason: UpgradeReason) => void
  closeSheet: () => void
}

export function createUpgradeSheetStore(): UpgradeSheetStore {
  const store = createStore<UpgradeSheetState>(() => ({
    isOpen: false,
    reason: 'settings'
  }))
  return {
    ...store,
    openSheet: (reason) => store.setState({ isOpen: true, reason }),
    closeSheet: () => store.setState({ isOpen: false })
  }
}
