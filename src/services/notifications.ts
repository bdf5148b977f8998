export type NotificationPermission = 'granted' | 'denied' | 'undetermined'

export const ALERT_ACTIONS = [
  { id: 'viewDetails', title: 'View Details' },
  { id: 'generatePassword', title: 'Generate Safe Password' },
  { id: 'dismiss', title: 'Dismiss' }
] as const

export type AlertActionId = (typeof ALERT_ACTIONS)[number]['id']

export type LocalNotification = {
  id: string
  title: string
  body: string
  /** A time that has passed delivers the notification immediately. */
  deliverAt: Date
} & (
  | { type: 'breachAlert'; emailId: string } // Carries ALERT_ACTIONS.
  | { type: 'weeklyReminder' } // Repeats every week from deliverAt.
)

/** An action that opens the app. A tap on the alert's body is `viewDetails`. */
export type AlertActionEvent = {
  actionId: Exclude<AlertActionId, 'dismiss'>
  emailId: string
}

export type Notifications = {
  getPermission: () => Promise<NotificationPermission>
  requestPermission: () => Promise<NotificationPermission>
  openSystemSettings: () => Promise<void>
  /** Replaces a scheduled notification that has the same `id`. */
  scheduleNotification: (notification: LocalNotification) => Promise<void>
  /** Removes the notification, whether it is scheduled or displayed. */
  cancelNotification: (id: string) => Promise<void>
  listScheduledIds: () => Promise<string[]>
  listDisplayedIds: () => Promise<string[]>
  /**
   * Every action removes its alert, and `dismiss` does nothing else. An event
   * from before the subscription, as in a cold start, is delivered once on
   * subscription. Returns the unsubscribe function.
   */
  subscribeToActions: (
    listener: (event: AlertActionEvent) => void
  ) => () => void
}
