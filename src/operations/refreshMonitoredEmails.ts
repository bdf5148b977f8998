import type { BreachRecord } from '../api/generated'
import { computeDeliveryTime } from '../lib/alerts/deliveryTime'
import { compareText } from '../lib/compareText'
import { isStale } from '../lib/dates'
import {
  findByAddress,
  listUnknownBreaches,
  mergeBreaches
} from '../lib/email/monitoredEmail'
import { isProUser } from './access'
import type { AppContext } from './appContext'
import { serializeOperation } from './serializeOperation'
import { syncNotifications } from './syncNotifications'

/**
 * Queries each address whose last check is at least `maxAgeMs` old. The least
 * recently checked goes first, because the system may end the task early.
 */
export const refreshMonitoredEmails = serializeOperation(
  async (context: AppContext, maxAgeMs: number): Promise<void> => {
    const { services, stores } = context
    if (!isProUser(context)) return

    const now = services.clock.getCurrentTime()
    const dueEmails = stores.monitoredEmails
      .getState()
      .filter(({ lastCheckedAt }) => isStale(lastCheckedAt, maxAgeMs, now))
      .sort((left, right) =>
        compareText(left.lastCheckedAt, right.lastCheckedAt)
      )

    for (const { address } of dueEmails) {
      if (!findByAddress(stores.monitoredEmails.getState(), address)) continue

      // After a failure the address stays due, so the next refresh retries it.
      const breaches = await services.api
        .listEmailBreaches({ body: { address } })
        .catch(() => null)
      if (breaches) await recordBreaches(context, address, breaches)
    }
  }
)

async function recordBreaches(
  context: AppContext,
  address: string,
  breaches: BreachRecord[]
): Promise<void> {
  const { monitoredEmails, notificationPrefs, pendingAlerts } = context.stores
  // The user may have removed the address during the request.
  const email = findByAddress(monitoredEmails.getState(), address)
  if (!email) return

  const now = context.services.clock.getCurrentTime()
  const deliverAfter = computeDeliveryTime(now, notificationPrefs.getState())
  // Alerts are written first: if the process ends before the address is
  // written, the breaches are still unknown to the next refresh.
  const alertWrites = listUnknownBreaches(email, breaches).map((breach) =>
    pendingAlerts.saveItem({
      id: `${email.id}:${breach.name}`,
      emailId: email.id,
      breachName: breach.name,
      breachTitle: breach.title,
      createdAt: now.toISOString(),
      deliverAfter: deliverAfter.toISOString(),
      isScheduled: false
    })
  )
  const emailWrite = monitoredEmails.saveItem(
    mergeBreaches(email, breaches, now)
  )
  await Promise.all([...alertWrites, emailWrite])
  await syncNotifications(context)
}
