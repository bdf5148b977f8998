import { randomBytes } from 'node:crypto'
import type { Platform } from '../releaseBundle'
import { createNativeObject } from './nativeObject'

type StorageEntry = { key: string; value: string }

/** The native modules of the app and its libraries, as on a fresh install. */
export function createLibraryModules(
  platform: Platform,
  globals: Record<string, unknown>
) {
  const storedValues = new Map<string, string>()
  const unfinishedTransactions: object[] = []
  const store = createNativeObject({
    initConnection: async () => true,
    fetchProducts: async () => [
      {
        id: 'pro',
        type: 'in-app',
        platform,
        title: 'Pro',
        description: 'Pro',
        displayPrice: '$4.99'
      }
    ],
    getAvailablePurchases: async () => unfinishedTransactions,
    getPendingTransactionsIOS: async () => unfinishedTransactions,
    finishTransaction: async () => true
  })
  const nitroProxy = createNativeObject({
    box: (value: unknown) => ({ unbox: () => value }),
    createHybridObject: () => store
  })

  const modules = {
    AndroidWidget: {
      getWidgetInfo: async () => [{ widgetId: 1, width: 170, height: 170 }],
      drawWidgetById: jest.fn()
    },
    NitroModules: {
      install: () => {
        globals.NitroModulesProxy = nitroProxy
      }
    },
    NotifeeApiModule: {
      cancelAllNotificationsWithIds: async () => undefined,
      cancelNotification: async () => undefined,
      getInitialNotification: jest.fn().mockResolvedValue(null),
      getNotificationSettings: async () => ({ authorizationStatus: -1 })
    },
    PasswordClipboard: { copyPassword: jest.fn().mockResolvedValue(undefined) },
    RNAsyncStorage: {
      getKeys: async () => [...storedValues.keys()],
      getValues: async (_database: string, keys: string[]) =>
        keys.map((key) => ({ key, value: storedValues.get(key) })),
      setValues: async (_database: string, entries: StorageEntry[]) =>
        entries.forEach(({ key, value }) => storedValues.set(key, value))
    },
    RNBackgroundFetch: { configure: async () => 2, finish: jest.fn() },
    RNCNetInfo: {
      getCurrentState: async () => ({ type: 'wifi', isConnected: true })
    },
    RNGestureHandlerModule: { installUIRuntimeBindings: () => true },
    RNGetRandomValues: {
      getRandomBase64: jest.fn((byteCount: number) =>
        randomBytes(byteCount).toString('base64')
      )
    },
    WidgetStoreIOS: { saveSnapshot: jest.fn().mockResolvedValue(undefined) }
  }

  return { modules, storedValues, unfinishedTransactions }
}
