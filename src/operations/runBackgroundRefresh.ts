import type { AppContext } from './appContext'
import { refreshMonitoredEmails } from './refreshMonitoredEmails'
import { syncNotifications } from './syncNotifications'
import { verifyStaleEntitlement } from './verifyEntitlement'
import { updateWidgets } from './widgets'

/** The task that the system runs about every 12 hours. */
export async function runBackgroundRefresh(context: AppContext): Promise<void> {
  await context.stores.waitForHydration()
  await syncNotifications(context)
  // Without this, monitoring would pause 7 days after the last app open.
  await verifyStaleEntitlement(context)
  await updateWidgets(context)
  await refreshMonitoredEmails(context, 0)
}
