import type { Purchase } from '../api/generated'

export type Product = { displayPrice: string }

export type BuyResult =
  | { status: 'purchased'; purchase: Purchase }
  | { status: 'pending' }
  | { status: 'canceled' }

/** Sells the `pro` product. Each promise rejects if the store is unavailable. */
export type Billing = {
  getProduct: () => Promise<Product>
  buy: () => Promise<BuyResult>
  /** Resolves to null if the store account does not own the product. */
  restore: () => Promise<Purchase | null>
  /**
   * Reports purchases that complete outside `buy`, such as a pending payment
   * that cleared while the app was closed. Returns the unsubscribe function.
   */
  subscribeToPurchases: (listener: (purchase: Purchase) => void) => () => void
}
