import { Platform } from 'react-native'
import {
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type IOSNotificationCategory,
  type Notification
} from 'react-native-notify-kit'
import {
  ALERT_ACTIONS,
  type LocalNotification
} from '../../services/notifications'

export const ANDROID_CHANNELS: Record<
  LocalNotification['type'],
  AndroidChannel
> = {
  breachAlert: {
    id: 'breachAlert',
    name: 'New breaches',
    description: 'A monitored email address appears in a new breach',
    importance: AndroidImportance.HIGH,
    sound: 'default'
  },
  weeklyReminder: {
    id: 'weeklyReminder',
    name: 'Weekly reminder',
    description: 'A reminder to check your passwords',
    importance: AndroidImportance.DEFAULT,
    sound: 'default'
  }
}

export const IOS_ALERT_CATEGORY: IOSNotificationCategory = {
  id: 'breachAlert',
  hiddenPreviewsBodyPlaceholder: 'Breach alert',
  actions: ALERT_ACTIONS.map(({ id, title }) => ({
    id,
    title,
    foreground: id !== 'dismiss'
  }))
}

const ANDROID_ALERT_ACTIONS = ALERT_ACTIONS.map(({ id, title }) => ({
  title,
  pressAction: id === 'dismiss' ? { id } : { id, launchActivity: 'default' }
}))

export function buildNativeNotification(
  notification: LocalNotification
): Notification {
  const { id, type } = notification
  const body = encodeText(notification.body)
  const common: Notification = {
    id,
    title: encodeText(notification.title),
    body,
    android: {
      channelId: ANDROID_CHANNELS[type].id,
      smallIcon: 'ic_notification',
      style: { type: AndroidStyle.BIGTEXT, text: body },
      visibility: AndroidVisibility.PRIVATE
    },
    ios: { sound: 'default' }
  }
  if (type === 'weeklyReminder') return common

  return {
    ...common,
    data: { emailId: notification.emailId },
    android: { ...common.android, actions: ANDROID_ALERT_ACTIONS },
    ios: { ...common.ios, categoryId: IOS_ALERT_CATEGORY.id }
  }
}

/** On Android the library parses text as HTML, and a breach title is free text. */
function encodeText(text: string): string {
  if (Platform.OS !== 'android') return text
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
}
