import { millisecondsInHour } from 'date-fns/constants'
import type { AppContext } from './appContext'
import { acceptPurchase } from './purchases'
import { refreshMonitoredEmails } from './refreshMonitoredEmails'
import { syncNotifications } from './syncNotifications'
import { verifyEntitlement, verifyStaleEntitlement } from './verifyEntitlement'
import { updateWidgets } from './widgets'

const MONITORING_INTERVAL_MS = 12 * millisecondsInHour

/**
 * Starts the work that belongs to no screen, without blocking the first one.
 * The stores must be hydrated. Returns the function that stops it.
 */
export function startForegroundTasks(context: AppContext): () => void {
  const { services, stores } = context
  void runOverdueTasks(context, verifyEntitlement(context))

  const subscriptions = [
    services.lifecycle.subscribe('foreground', () =>
      runOverdueTasks(context, verifyStaleEntitlement(context))
    ),
    services.lifecycle.subscribe('background', () =>
      stores.passwordForm.setInput('')
    ),
    services.billing.subscribeToPurchases((purchase) =>
      acceptPurchase(context, purchase)
    ),
    stores.history.subscribe(() => updateWidgets(context)),
    stores.entitlement.subscribe(() => updateWidgets(context))
  ]
  return () => subscriptions.forEach((unsubscribe) => unsubscribe())
}

/** The system may never run the background task, so each app open does. */
async function runOverdueTasks(
  context: AppContext,
  verification: Promise<unknown>
): Promise<void> {
  await Promise.all([verification, syncNotifications(context)])
  await updateWidgets(context)
  await refreshMonitoredEmails(context, MONITORING_INTERVAL_MS)
}
