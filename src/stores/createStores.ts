import { createStore, type StoreApi } from 'zustand'
import type { NotificationPermission } from '../services/notifications'
import type { Services } from '../services/services'
import { createDailyUsageStore } from './dailyUsageStore'
import { createEntitlementStore } from './entitlementStore'
import { createGeneratorSettingsStore } from './generatorSettingsStore'
import { createHistoryStore } from './historyStore'
import { createMonitoredEmailStore } from './monitoredEmailStore'
import { createNotificationPrefsStore } from './notificationPrefsStore'
import { createPendingAlertStore } from './pendingAlertStore'
import { createWriteQueue } from './persistence/writeQueue'
import {
  createLookupFormStore,
  type LookupFormStore
} from './transient/lookupFormStore'
import type { EmailResult, PasswordResult } from './transient/lookupResults'
import { createToastStore } from './transient/toastStore'
import { createUpgradeSheetStore } from './transient/upgradeSheetStore'
import { createWaitlistStore } from './waitlistStore'

export type CheckMode = 'password' | 'email'

type PersistedStores = {
  dailyUsage: ReturnType<typeof createDailyUsageStore>
  entitlement: ReturnType<typeof createEntitlementStore>
  generatorSettings: ReturnType<typeof createGeneratorSettingsStore>
  history: ReturnType<typeof createHistoryStore>
  monitoredEmails: ReturnType<typeof createMonitoredEmailStore>
  notificationPrefs: ReturnType<typeof createNotificationPrefsStore>
  pendingAlerts: ReturnType<typeof createPendingAlertStore>
  waitlist: ReturnType<typeof createWaitlistStore>
}

export type Stores = PersistedStores & {
  checkMode: StoreApi<CheckMode>
  emailForm: LookupFormStore<EmailResult>
  notificationPermission: StoreApi<NotificationPermission>
  passwordForm: LookupFormStore<PasswordResult>
  toast: ReturnType<typeof createToastStore>
  upgradeSheet: ReturnType<typeof createUpgradeSheetStore>
  /**
   * Must resolve before a persisted store is used. It rejects if the storage
   * cannot be read, and the next call reads again.
   */
  waitForHydration: () => Promise<void>
}

export function createStores({ storage }: Pick<Services, 'storage'>): Stores {
  const toast = createToastStore()
  const enqueueWrite = createWriteQueue(storage, () =>
    toast.showFailure('Couldn’t save. Check that your phone has free space.')
  )
  const persistedStores: PersistedStores = {
    dailyUsage: createDailyUsageStore(enqueueWrite),
    entitlement: createEntitlementStore(enqueueWrite),
    generatorSettings: createGeneratorSettingsStore(enqueueWrite),
    history: createHistoryStore(enqueueWrite),
    monitoredEmails: createMonitoredEmailStore(enqueueWrite),
    notificationPrefs: createNotificationPrefsStore(enqueueWrite),
    pendingAlerts: createPendingAlertStore(enqueueWrite),
    waitlist: createWaitlistStore(enqueueWrite)
  }
  let hydration: Promise<void> | null = null

  async function hydrateStores(): Promise<void> {
    const storedValues = await storage.readAllValues()
    for (const store of Object.values(persistedStores)) {
      store.hydrateState(storedValues)
    }
  }

  function waitForHydration(): Promise<void> {
    hydration ??= hydrateStores().catch((error: unknown) => {
      hydration = null
      throw error
    })
    return hydration
  }

  return {
    ...persistedStores,
    checkMode: createStore<CheckMode>(() => 'password'),
    emailForm: createLookupFormStore(),
    notificationPermission: createStore<NotificationPermission>(
      () => 'undetermined'
    ),
    passwordForm: createLookupFormStore(),
    toast,
    upgradeSheet: createUpgradeSheetStore(),
    waitForHydration
  }
}
