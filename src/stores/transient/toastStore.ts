import { createStore, type StoreApi } from 'zustand'

export type ToastMessage = {
  text: string
  variant: 'success' | 'failure'
  action?: { label: string; onPress: () => void }
}

type ToastStore = StoreApi<{ message: ToastMessage | null }> & {
  showSuccess: (text: string, action?: ToastMessage['action']) => void
  showFailure: (text: string) => void
  hideToast: () => void
}

export function createToastStore(): ToastStore {
  const store = createStore<{ message: ToastMessage | null }>(() => ({
    message: null
  }))
  return {
    ...store,
    showSuccess: (text, action) =>
      store.setState({ message: { text, variant: 'success', action } }),
    showFailure: (text) =>
      store.setState({ message: { text, variant: 'failure' } }),
    hideToast: () => store.setState({ message: null })
  }
}
