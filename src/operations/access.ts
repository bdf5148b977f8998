import { getRemainingCheckCount } from '../lib/pro/dailyLimit'
import { hasProAccess } from '../lib/pro/proAccess'
import type { AppContext } from './appContext'

export function isProUser({ services, stores }: AppContext): boolean {
  return hasProAccess(
    stores.entitlement.getState(),
    services.clock.getCurrentTime()
  )
}

/** Returns Infinity for a Pro user. */
export function getAvailableCheckCount(context: AppContext): number {
  if (isProUser(context)) return Infinity
  return getRemainingCheckCount(
    context.stores.dailyUsage.getState(),
    context.services.clock.getCurrentTime()
  )
}
