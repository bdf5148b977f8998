import { millisecondsInDay } from 'date-fns/constants'

const ENTITLEMENT_CACHE_MS = 7 * millisecondsInDay

type CachedEntitlement = { isPro: boolean; verifiedAt: string | null }

export function hasProAccess(
  { isPro, verifiedAt }: CachedEntitlement,
  now: Date
): boolean {
  if (!isPro || verifiedAt === null) return false
  return now.getTime() - Date.parse(verifiedAt) < ENTITLEMENT_CACHE_MS
}
