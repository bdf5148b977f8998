import { computeDeliveryTime } from '../lib/alerts/deliveryTime'
import type { PendingAlert } from '../stores/pendingAlertStore'
import type { AppContext } from './appContext'

/** Cancels, forgets or schedules each alert so that it is delivered once. */
export async function syncPendingAlerts(context: AppContext): Promise<void> {
  const { services, stores } = context
  for (const alert of stores.pendingAlerts.getState()) {
    if (isAlertObsolete(context, alert)) {
      await services.notifications.cancelNotification(alert.id)
      await stores.pendingAlerts.removeItem(alert.id)
    } else if (await isAlertDelivered(context, alert)) {
      await stores.pendingAlerts.removeItem(alert.id)
    } else if (stores.notificationPermission.getState() === 'granted') {
      await scheduleAlert(context, alert)
    }
  }
}

function isAlertObsolete({ stores }: AppContext, alert: PendingAlert): boolean {
  const email = stores.monitoredEmails
    .getState()
    .find(({ id }) => id === alert.emailId)
  const isUnseen = email?.unseenBreachNames.includes(alert.breachName)
  return !isUnseen || !stores.notificationPrefs.getState().newBreach
}

async function isAlertDelivered(
  { services }: AppContext,
  alert: PendingAlert
): Promise<boolean> {
  const { notifications, clock } = services
  if ((await notifications.listDisplayedIds()).includes(alert.id)) return true
  if ((await notifications.listScheduledIds()).includes(alert.id)) return false
  // The system has no record of the alert. If it was scheduled and is past
  // due, the user dismissed it; otherwise it was lost or never scheduled.
  return (
    alert.isScheduled && new Date(alert.deliverAfter) <= clock.getCurrentTime()
  )
}

async function scheduleAlert(
  { services, stores }: AppContext,
  alert: PendingAlert
): Promise<void> {
  // The quiet hours or the time zone may have changed since `deliverAfter`.
  const deliverAt = computeDeliveryTime(
    services.clock.getCurrentTime(),
    stores.notificationPrefs.getState()
  )
  await services.notifications.scheduleNotification({
    type: 'breachAlert',
    id: alert.id,
    emailId: alert.emailId,
    // The text may appear on the lock screen, so it has no address.
    title: `New breach: ${alert.breachTitle}`,
    body: 'An address you monitor was found in it.',
    deliverAt
  })
  await stores.pendingAlerts.saveItem({
    ...alert,
    deliverAfter: deliverAt.toISOString(),
    isScheduled: true
  })
}
