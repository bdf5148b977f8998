import type { Purchase } from '../api/generated'
import type { AppContext } from './appContext'
import {
  verifyEntitlement,
  type VerificationOutcome
} from './verifyEntitlement'

export type PurchaseOutcome =
  | VerificationOutcome
  | 'pending'
  | 'canceled'
  | 'nothingToRestore'

/** Stores `purchase` before verifying it, so that a buyer never loses it. */
export async function acceptPurchase(
  context: AppContext,
  purchase: Purchase
): Promise<VerificationOutcome> {
  await context.stores.entitlement.saveChanges({ purchase })
  return verifyEntitlement(context)
}

/** Rejects if the store is unavailable. */
export async function buyPro(context: AppContext): Promise<PurchaseOutcome> {
  const result = await context.services.billing.buy()
  return result.status === 'purchased'
    ? acceptPurchase(context, result.purchase)
    : result.status
}

/** Rejects if the store is unavailable. */
export async function restorePro(
  context: AppContext
): Promise<PurchaseOutcome> {
  const purchase = await context.services.billing.restore()
  return purchase ? acceptPurchase(context, purchase) : 'nothingToRestore'
}
