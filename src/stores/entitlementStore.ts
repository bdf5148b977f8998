import * as z from 'zod'
import { zPurchase } from '../api/generated/zod.gen'
import { createValueStore, type ValueStore } from './persistence/valueStore'
import type { EnqueueWrite } from './persistence/writeQueue'

const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.string().nullable(),
  verifiedAt: z.iso.datetime().nullable(),
  purchase: zPurchase.nullable()
})

type StoredEntitlement = z.infer<typeof entitlementSchema>

export function createEntitlementStore(
  enqueueWrite: EnqueueWrite
): ValueStore<StoredEntitlement> {
  return createValueStore(enqueueWrite, {
    key: 'entitlement',
    schema: entitlementSchema,
    defaultValue: {
      isPro: false,
      productId: null,
      verifiedAt: null,
      purchase: null
    }
  })
}
