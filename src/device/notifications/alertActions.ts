import notifee, {
  type Event,
  type EventDetail,
  EventType
} from 'react-native-notify-kit'
import type {
  AlertActionEvent,
  Notifications
} from '../../services/notifications'

/**
 * Must run while the bundle loads, because Android delivers an action to a
 * headless task before any component mounts.
 */
export function listenForAlertActions(): Pick<
  Notifications,
  'subscribeToActions'
> {
  const listeners = new Set<(event: AlertActionEvent) => void>()
  const undeliveredEvents: AlertActionEvent[] = []
  // A cold start reports one press twice: as an event and as the initial
  // notification.
  const pressedNotificationIds = new Set<string>()

  function emitEvent(event: AlertActionEvent): void {
    if (listeners.size === 0) undeliveredEvents.push(event)
    listeners.forEach((listener) => listener(event))
  }

  async function handlePress({
    notification,
    pressAction
  }: EventDetail): Promise<void> {
    const emailId = notification?.data?.emailId
    // A relaunch from Android's recent apps replays the initial notification,
    // but without pressAction.
    if (!notification?.id || !pressAction || typeof emailId !== 'string') return
    if (pressedNotificationIds.has(notification.id)) return
    pressedNotificationIds.add(notification.id)

    if (pressAction.id === 'generatePassword') {
      emitEvent({ actionId: 'generatePassword', emailId })
    } else if (pressAction.id !== 'dismiss') {
      emitEvent({ actionId: 'viewDetails', emailId })
    }
    await notifee.cancelNotification(notification.id)
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      await handlePress(detail)
    }
  }

  notifee.onBackgroundEvent(handleEvent)
  notifee.onForegroundEvent(handleEvent)
  void notifee
    .getInitialNotification()
    .then((initialPress) => initialPress && handlePress(initialPress))

  return {
    subscribeToActions: (listener) => {
      listeners.add(listener)
      undeliveredEvents.splice(0).forEach((event) => listener(event))
      return () => {
        listeners.delete(listener)
      }
    }
  }
}
