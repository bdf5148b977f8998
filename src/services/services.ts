import type { ApiClient } from '../api/createApiClient'
import type { Billing } from './billing'
import type { Clipboard } from './clipboard'
import type { Clock } from './clock'
import type { Connectivity } from './connectivity'
import type { Haptics } from './haptics'
import type { Lifecycle } from './lifecycle'
import type { Links } from './links'
import type { Notifications } from './notifications'
import type { RandomSource } from './randomSource'
import type { Storage } from './storage'
import type { TimePicker } from './timePicker'
import type { Widgets } from './widgets'

/** Everything outside the JavaScript runtime. An entry point supplies it. */
export type Services = {
  api: ApiClient
  billing: Billing
  clipboard: Clipboard
  clock: Clock
  connectivity: Connectivity
  haptics: Haptics
  lifecycle: Lifecycle
  links: Links
  notifications: Notifications
  randomSource: RandomSource
  storage: Storage
  supportAddress: string
  timePicker: TimePicker
  widgets: Widgets
}
