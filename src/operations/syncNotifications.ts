import { computeNextReminderTime } from '../lib/alerts/deliveryTime'
import type { AppContext } from './appContext'
import { serializeOperation } from './serializeOperation'
import { syncPendingAlerts } from './syncPendingAlerts'

const WEEKLY_REMINDER_ID = 'weeklyReminder'

/**
 * Makes the system's scheduled notifications match the stores. It is
 * idempotent, and runs after each relevant change and each time the app opens.
 */
export const syncNotifications = serializeOperation(
  async (context: AppContext): Promise<void> => {
    const { services, stores } = context
    try {
      stores.notificationPermission.setState(
        await services.notifications.getPermission()
      )
      await syncPendingAlerts(context)
      await syncWeeklyReminder(context)
    } catch {
      stores.toast.showFailure('Couldn’t update your alerts. We’ll try again.')
    }
  }
)

async function syncWeeklyReminder({
  services,
  stores
}: AppContext): Promise<void> {
  const prefs = stores.notificationPrefs.getState()
  const isPermitted = stores.notificationPermission.getState() === 'granted'
  if (!prefs.weeklyReminder || !isPermitted) {
    await services.notifications.cancelNotification(WEEKLY_REMINDER_ID)
    return
  }
  await services.notifications.scheduleNotification({
    type: 'weeklyReminder',
    id: WEEKLY_REMINDER_ID,
    title: 'Time for a quick password check',
    body: 'New leaks turn up every week. Check a password you rely on.',
    deliverAt: computeNextReminderTime(services.clock.getCurrentTime(), prefs)
  })
}
