import { Linking, NativeModules, Platform } from 'react-native'
import {
  AlarmType,
  AndroidVisibility,
  AuthorizationStatus,
  RepeatFrequency
} from 'react-native-notify-kit'
import type { LocalNotification } from '../../services/notifications'
import { createNotifications } from './createNotifications'

// Only the native module is mocked, so the library validates every argument.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  getInitialNotification: async () => null,
  getNotificationSettings: jest.fn(),
  getDisplayedNotifications: jest.fn(),
  openNotificationSettings: jest.fn(),
  createChannel: jest.fn().mockResolvedValue(undefined),
  setNotificationCategories: jest.fn().mockResolvedValue(undefined),
  cancelTriggerNotification: jest.fn().mockResolvedValue(undefined),
  cancelAllNotificationsWithIds: jest.fn().mockResolvedValue(undefined),
  displayNotification: jest.fn().mockResolvedValue(undefined),
  createTriggerNotification: jest.fn().mockResolvedValue(undefined)
}
NativeModules.NotifeeApiModule = nativeModule

const isAndroid = Platform.OS === 'android'
const now = new Date(2027, 0, 9, 23, 0)
const alert: LocalNotification = {
  type: 'breachAlert',
  id: 'alert1',
  emailId: 'email1',
  title: 'New breach: AT&T <US>',
  body: 'An address you monitor was found in it.',
  deliverAt: new Date(2027, 0, 10, 7, 0)
}

async function scheduleNotification(notification: LocalNotification) {
  await createNotifications().scheduleNotification(notification)
  const [content, trigger] =
    nativeModule.createTriggerNotification.mock.lastCall ?? []
  return { content, trigger }
}

beforeEach(() => {
  jest.clearAllMocks()
  jest.spyOn(Date, 'now').mockReturnValue(now.getTime())
})

test('schedules a future alert once, on an inexact alarm', async () => {
  const { trigger } = await scheduleNotification(alert)

  expect(trigger).toMatchObject({
    timestamp: alert.deliverAt.getTime(),
    repeatFrequency: RepeatFrequency.NONE,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE }
  })
  expect(nativeModule.displayNotification).not.toHaveBeenCalled()
})

test('displays an alert that is due without a trigger', async () => {
  const { trigger } = await scheduleNotification({ ...alert, deliverAt: now })

  expect(nativeModule.displayNotification).toHaveBeenCalledTimes(1)
  expect(trigger).toBeUndefined()
})

test('repeats a weekly reminder that is due from the next week', async () => {
  const { trigger } = await scheduleNotification({
    ...alert,
    type: 'weeklyReminder',
    deliverAt: now
  })

  expect(trigger).toMatchObject({
    timestamp: new Date(2027, 0, 16, 23, 0).getTime(),
    repeatFrequency: RepeatFrequency.WEEKLY
  })
})

test('gives an alert the three actions', async () => {
  const { content } = await scheduleNotification(alert)

  const { actions } = isAndroid
    ? content.android
    : nativeModule.setNotificationCategories.mock.lastCall[0][0]
  expect(actions).toMatchObject([
    { title: 'View Details' },
    { title: 'Generate Safe Password' },
    { title: 'Dismiss' }
  ])
})

test('gives an alert the settings that hide it on the lock screen', async () => {
  const { content } = await scheduleNotification(alert)

  expect(content).toMatchObject(
    isAndroid
      ? { android: { visibility: AndroidVisibility.PRIVATE } }
      : { ios: { categoryId: 'breachAlert' } }
  )
})

test('escapes the title only where the library parses it as HTML', async () => {
  const { content } = await scheduleNotification(alert)

  expect(content.title).toBe(
    isAndroid ? 'New breach: AT&amp;T &lt;US>' : alert.title
  )
})

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted']
])(
  'maps authorization status %i to %p',
  async (authorizationStatus, expected) => {
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus
    })

    expect(await createNotifications().getPermission()).toBe(expected)
  }
)

test('lists displayed notifications by the ID that the app gave them', async () => {
  nativeModule.getDisplayedNotifications.mockResolvedValue([
    { id: '-1523', notification: { id: 'alert1' } }
  ])

  expect(await createNotifications().listDisplayedIds()).toEqual(['alert1'])
})

test('opens the system settings of this platform', async () => {
  await createNotifications().openSystemSettings()

  expect(
    isAndroid ? nativeModule.openNotificationSettings : Linking.openSettings
  ).toHaveBeenCalled()
})
