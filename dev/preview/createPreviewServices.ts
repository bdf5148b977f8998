import { createApiClient } from '../../src/api/createApiClient'
import { systemClock } from '../../src/device/clock'
import { appStateLifecycle } from '../../src/device/lifecycle'
import { secureRandomSource } from '../../src/device/randomSource'
import type { Services } from '../../src/services/services'
import {
  createFakeNotifications,
  type FakeNotifications
} from '../../test/fakeNotifications'
import { DEV_SUPPORT_ADDRESS } from '../devSettings'
import { createFakeBilling } from '../stand-ins/fakeBilling'
import {
  browserClipboard,
  browserConnectivity,
  browserLinks,
  createBrowserStorage
} from './browserServices'
import { BrowserTimePickerDialog } from './BrowserTimePickerDialog'

export type PreviewServices = Services & { notifications: FakeNotifications }

/** Vite forwards the API's paths from this origin to the dev server. */
export function createPreviewServices(): PreviewServices {
  return {
    api: createApiClient({ baseUrl: location.origin, fetch }),
    billing: createFakeBilling(createBrowserStorage(sessionStorage)),
    clipboard: browserClipboard,
    clock: systemClock,
    connectivity: browserConnectivity,
    haptics: { playFeedback: () => undefined },
    lifecycle: appStateLifecycle,
    links: browserLinks,
    notifications: createFakeNotifications(systemClock),
    randomSource: secureRandomSource,
    storage: createBrowserStorage(localStorage),
    supportAddress: DEV_SUPPORT_ADDRESS,
    timePicker: { Dialog: BrowserTimePickerDialog },
    widgets: { showSnapshot: async () => undefined }
  }
}
