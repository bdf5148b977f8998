import { millisecondsInDay } from 'date-fns/constants'
import { isStale } from '../lib/dates'
import type { AppContext } from './appContext'

export type VerificationOutcome = 'active' | 'inactive' | 'unverified'

/** Verifies the stored purchase. A failure leaves the cached status as it is. */
export async function verifyEntitlement({
  services,
  stores
}: AppContext): Promise<VerificationOutcome> {
  const { purchase } = stores.entitlement.getState()
  if (!purchase) return 'inactive'

  const entitlement = await services.api
    .verifyEntitlement({ body: purchase })
    .catch(() => null)
  // An answer about a refunded token must not end a purchase made meanwhile.
  const isCurrentPurchase =
    stores.entitlement.getState().purchase?.token === purchase.token
  if (!entitlement || !isCurrentPurchase) return 'unverified'

  await stores.entitlement.saveChanges(entitlement)
  return entitlement.isPro ? 'active' : 'inactive'
}

/** Skips the request if Pro was confirmed within the last day. */
export async function verifyStaleEntitlement(
  context: AppContext
): Promise<void> {
  const { isPro, verifiedAt } = context.stores.entitlement.getState()
  const now = context.services.clock.getCurrentTime()
  if (!isPro || isStale(verifiedAt, millisecondsInDay, now)) {
    await verifyEntitlement(context)
  }
}
