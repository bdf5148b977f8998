import type { Clipboard } from '../../src/services/clipboard'
import type { Connectivity } from '../../src/services/connectivity'
import type { Links } from '../../src/services/links'
import type { Storage } from '../../src/services/storage'

export function createBrowserStorage(webStorage: globalThis.Storage): Storage {
  return {
    readAllValues: async () => new Map(Object.entries(webStorage)),
    writeValue: async (key, value) => webStorage.setItem(key, value),
    removeValues: async (keys) =>
      keys.forEach((key) => webStorage.removeItem(key))
  }
}

export const browserClipboard: Clipboard = {
  copyText: (text) => navigator.clipboard.writeText(text),
  copyPassword: (password) => navigator.clipboard.writeText(password)
}

export const browserConnectivity: Connectivity = {
  isOnline: () => navigator.onLine,
  subscribe: (listener) => {
    addEventListener('online', listener)
    addEventListener('offline', listener)
    return () => {
      removeEventListener('online', listener)
      removeEventListener('offline', listener)
    }
  }
}

/** Behaves as a phone with a browser and no mail app. */
export const browserLinks: Links = {
  openUrl: async (url) => {
    if (!url.startsWith('https:')) return false
    open(url, '_blank', 'noopener')
    return true
  }
}
