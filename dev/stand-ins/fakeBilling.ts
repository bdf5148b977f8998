import type { Purchase } from '../../src/api/generated'
import type { Billing } from '../../src/services/billing'
import type { Storage } from '../../src/services/storage'

/** The dev server's verifier accepts this token. */
export const SAMPLE_PURCHASE: Purchase = {
  platform: 'android',
  token: 'sample-pro'
}

const OWNERSHIP_KEY = 'ownsPro'

/** `storeAccount` holds the ownership, apart from the app's own storage. */
export function createFakeBilling(storeAccount: Storage): Billing {
  return {
    getProduct: async () => ({ displayPrice: '$4.99' }),
    buy: async () => {
      await storeAccount.writeValue(OWNERSHIP_KEY, 'true')
      return { status: 'purchased', purchase: SAMPLE_PURCHASE }
    },
    restore: async () => {
      const values = await storeAccount.readAllValues()
      return values.has(OWNERSHIP_KEY) ? SAMPLE_PURCHASE : null
    },
    subscribeToPurchases: () => () => undefined
  }
}
