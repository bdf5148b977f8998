import { createStore } from 'zustand'
import type { Clock } from '../src/services/clock'
import {
  ALERT_ACTIONS,
  type AlertActionEvent,
  type AlertActionId,
  type LocalNotification,
  type NotificationPermission,
  type Notifications
} from '../src/services/notifications'

type DisplayedNotification = LocalNotification & {
  actions: readonly (typeof ALERT_ACTIONS)[number][]
}

type SystemState = {
  permission: NotificationPermission
  promptAnswer: NotificationPermission
  scheduled: LocalNotification[]
  displayed: DisplayedNotification[]
  deliveryCount: number
}

export type FakeNotifications = ReturnType<typeof createFakeNotifications>

/** Models the system's notification center, which outlives the app. */
export function createFakeNotifications(clock: Clock) {
  const system = createStore<SystemState>(() => ({
    permission: 'undetermined',
    promptAnswer: 'granted',
    scheduled: [],
    displayed: [],
    deliveryCount: 0
  }))
  const queuedEvents: AlertActionEvent[] = []
  let actionListener: ((event: AlertActionEvent) => void) | undefined

  function removeNotification(id: string) {
    system.setState(({ scheduled, displayed }) => ({
      scheduled: scheduled.filter((item) => item.id !== id),
      displayed: displayed.filter((item) => item.id !== id)
    }))
  }

  function deliverDueNotifications() {
    for (const notification of system.getState().scheduled) {
      if (notification.deliverAt > clock.getCurrentTime()) continue
      const actions = notification.type === 'breachAlert' ? ALERT_ACTIONS : []
      removeNotification(notification.id)
      system.setState(({ displayed, deliveryCount }) => ({
        displayed: [...displayed, { ...notification, actions }],
        deliveryCount: deliveryCount + 1
      }))
    }
  }

  function pressAction(
    notification: LocalNotification,
    actionId: AlertActionId
  ) {
    removeNotification(notification.id)
    if (notification.type !== 'breachAlert' || actionId === 'dismiss') return

    const event = { actionId, emailId: notification.emailId }
    if (actionListener) actionListener(event)
    else queuedEvents.push(event)
  }

  const notifications: Notifications = {
    getPermission: async () => system.getState().permission,
    requestPermission: async () => {
      system.setState(({ promptAnswer }) => ({ permission: promptAnswer }))
      return system.getState().permission
    },
    openSystemSettings: async () => system.setState({ permission: 'granted' }),
    scheduleNotification: async (notification) => {
      system.setState(({ scheduled }) => ({
        scheduled: [
          ...scheduled.filter(({ id }) => id !== notification.id),
          notification
        ]
      }))
      deliverDueNotifications()
    },
    cancelNotification: async (id) => removeNotification(id),
    listScheduledIds: async () =>
      system.getState().scheduled.map(({ id }) => id),
    listDisplayedIds: async () =>
      system.getState().displayed.map(({ id }) => id),
    subscribeToActions: (listener) => {
      actionListener = listener
      queuedEvents.splice(0).forEach(listener)
      return () => {
        actionListener = undefined
      }
    }
  }

  return { ...notifications, system, deliverDueNotifications, pressAction }
}
