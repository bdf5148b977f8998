import { createRecordId } from '../lib/createRecordId'
import { findByAddress, type MonitoredEmail } from '../lib/email/monitoredEmail'
import type { EmailResult } from '../stores/transient/lookupResults'
import { isProUser } from './access'
import type { AppContext } from './appContext'
import { requestNotificationPermission } from './notificationPrefs'
import { syncNotifications } from './syncNotifications'

/** The breaches in `result` become known, and cause no alert. */
export async function startMonitoring(
  context: AppContext,
  result: EmailResult
): Promise<void> {
  const { services, stores } = context
  if (!isProUser(context)) {
    stores.upgradeSheet.openSheet('monitoring')
    return
  }
  if (findByAddress(stores.monitoredEmails.getState(), result.address)) return

  await stores.monitoredEmails.saveItem({
    id: createRecordId(services.randomSource),
    address: result.address,
    lastCheckedAt: services.clock.getCurrentTime().toISOString(),
    knownBreachNames: result.breaches.map(({ name }) => name),
    unseenBreachNames: []
  })
  if (stores.notificationPrefs.getState().newBreach) {
    await requestNotificationPermission(context)
  }
}

export async function stopMonitoring(
  context: AppContext,
  email: MonitoredEmail
): Promise<void> {
  context.services.haptics.playFeedback('impact')
  await context.stores.monitoredEmails.removeItem(email.id)
  await syncNotifications(context)
}
