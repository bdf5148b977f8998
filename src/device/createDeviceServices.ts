import { Platform } from 'react-native'
import { createApiClient } from '../api/createApiClient'
import type { Services } from '../services/services'
import { createBilling } from './billing/createBilling'
import type { BuildSettings } from './buildSettings'
import { systemClipboard } from './clipboard'
import { systemClock } from './clock'
import { createConnectivity } from './connectivity'
import { systemHaptics } from './haptics'
import { appStateLifecycle } from './lifecycle'
import { systemLinks } from './links'
import { createNotifications } from './notifications/createNotifications'
import { secureRandomSource } from './randomSource'
import { createStorage } from './storage'
import { AndroidTimePickerDialog } from './time-picker/AndroidTimePickerDialog'
import { IosTimePickerDialog } from './time-picker/IosTimePickerDialog'
import { androidWidgets } from './widgets/androidWidgets'
import { iosWidgets } from './widgets/iosWidgets'

export function createDeviceServices({
  apiUrl,
  supportAddress
}: BuildSettings): Services {
  const isIos = Platform.OS === 'ios'
  return {
    api: createApiClient({ baseUrl: apiUrl, fetch }),
    billing: createBilling(appStateLifecycle),
    clipboard: systemClipboard,
    clock: systemClock,
    connectivity: createConnectivity(),
    haptics: systemHaptics,
    lifecycle: appStateLifecycle,
    links: systemLinks,
    notifications: createNotifications(),
    randomSource: secureRandomSource,
    storage: createStorage(),
    supportAddress,
    timePicker: {
      Dialog: isIos ? IosTimePickerDialog : AndroidTimePickerDialog
    },
    widgets: isIos ? iosWidgets : androidWidgets
  }
}
