import { addWeeks } from 'date-fns/addWeeks'
import { Linking, Platform } from 'react-native'
import notifee, {
  AlarmType,
  AuthorizationStatus,
  type NotificationSettings,
  RepeatFrequency,
  TriggerType
} from 'react-native-notify-kit'
import type {
  LocalNotification,
  NotificationPermission,
  Notifications
} from '../../services/notifications'
import { listenForAlertActions } from './alertActions'
import {
  ANDROID_CHANNELS,
  buildNativeNotification,
  IOS_ALERT_CATEGORY
} from './nativeNotification'

// A trigger is rejected or never fires if its time passes during scheduling.
const MIN_TRIGGER_DELAY_MS = 2000

function isDue(time: Date): boolean {
  return time.getTime() < Date.now() + MIN_TRIGGER_DELAY_MS
}

function parsePermission({
  authorizationStatus
}: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined'
  }
  return authorizationStatus === AuthorizationStatus.DENIED
    ? 'denied'
    : 'granted'
}

async function scheduleNotification(
  notification: LocalNotification
): Promise<void> {
  // Each call is idempotent, and does nothing on the other platform.
  await notifee.createChannel(ANDROID_CHANNELS[notification.type])
  await notifee.setNotificationCategories([IOS_ALERT_CATEGORY])

  const nativeNotification = buildNativeNotification(notification)
  const isWeekly = notification.type === 'weeklyReminder'
  let triggerAt = notification.deliverAt

  if (isDue(triggerAt)) {
    await notifee.cancelTriggerNotification(notification.id)
    await notifee.displayNotification(nativeNotification)
    if (!isWeekly) return
    while (isDue(triggerAt)) triggerAt = addWeeks(triggerAt, 1)
  }

  await notifee.createTriggerNotification(nativeNotification, {
    type: TriggerType.TIMESTAMP,
    timestamp: triggerAt.getTime(),
    repeatFrequency: isWeekly ? RepeatFrequency.WEEKLY : RepeatFrequency.NONE,
    // This alarm type fires in Doze and needs no exact-alarm permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE }
  })
}

export function createNotifications(): Notifications {
  return {
    ...listenForAlertActions(),
    getPermission: () =>
      notifee.getNotificationSettings().then(parsePermission),
    requestPermission: () => notifee.requestPermission().then(parsePermission),
    openSystemSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
    scheduleNotification,
    cancelNotification: (id) => notifee.cancelNotification(id),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    listDisplayedIds: async () => {
      const displayed = await notifee.getDisplayedNotifications()
      return displayed.flatMap(({ notification }) => notification.id ?? [])
    }
  }
}
