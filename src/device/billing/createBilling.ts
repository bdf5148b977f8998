import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  isUserCancelledError,
  type Purchase as Transaction,
  type PurchaseError,
  restorePurchases
} from 'react-native-iap'
import type { Purchase } from '../../api/generated'
import type { Billing, BuyResult, Product } from '../../services/billing'
import type { Lifecycle } from '../../services/lifecycle'
import { createStoreConnection } from './storeConnection'
import {
  findOwnedTransaction,
  listUnfinishedTransactions,
  parsePurchase,
  PRODUCT_ID
} from './transactions'

export function createBilling(lifecycle: Lifecycle): Billing {
  const listeners = new Set<(purchase: Purchase) => void>()
  const acceptedTransactionIds = new Set<string>()
  const store = createStoreConnection(reportTransaction)
  let activeBuy: Promise<BuyResult> | null = null

  /** Finishes a paid transaction. Google refunds one left unfinished for 3 days. */
  function acceptTransaction(transaction: Transaction): Purchase | null {
    const purchase = parsePurchase(transaction)
    if (!purchase) return null
    acceptedTransactionIds.add(transaction.id)
    finishTransaction({ purchase: transaction, isConsumable: false }).catch(
      () => {
        // The buyer keeps the purchase, and reportUnfinishedTransactions retries.
      }
    )
    return purchase
  }

  function reportTransaction(transaction: Transaction): void {
    // Left unfinished, the transaction is found again by the next subscription.
    if (listeners.size === 0) return
    const isRepeat = acceptedTransactionIds.has(transaction.id)
    const purchase = acceptTransaction(transaction)
    if (purchase && !isRepeat) {
      listeners.forEach((listener) => listener(purchase))
    }
  }

  async function reportUnfinishedTransactions(): Promise<void> {
    // An unavailable store is queried again on the next return to the app.
    const transactions = await store
      .openConnection()
      .then(listUnfinishedTransactions)
      .catch(() => [])
    transactions.forEach(reportTransaction)
  }

  function completeBuy(transaction: Transaction): BuyResult {
    if (transaction.purchaseState === 'pending') return { status: 'pending' }
    const purchase = acceptTransaction(transaction)
    if (purchase) return { status: 'purchased', purchase }
    throw new Error(
      `transaction is not a valid purchase, purchaseState is ${transaction.purchaseState}`
    )
  }

  async function handleBuyError(error: PurchaseError): Promise<BuyResult> {
    switch (error.code) {
      case ErrorCode.UserCancelled:
        return { status: 'canceled' }
      case ErrorCode.DeferredPayment:
      case ErrorCode.Pending:
        return { status: 'pending' }
      case ErrorCode.AlreadyOwned:
      case ErrorCode.DuplicatePurchase: {
        const transaction = await findOwnedTransaction()
        if (transaction) return completeBuy(transaction)
      }
    }
    throw new Error(`purchase failed with code ${error.code}`)
  }

  async function buyProduct(): Promise<BuyResult> {
    await store.openConnection()
    const outcome = await store.requestTransaction()
    return 'error' in outcome
      ? handleBuyError(outcome.error)
      : completeBuy(outcome.transaction)
  }

  async function getProduct(): Promise<Product> {
    await store.openConnection()
    const products = await fetchProducts({ skus: [PRODUCT_ID], type: 'in-app' })
    const displayPrice = products?.[0]?.displayPrice
    if (!displayPrice) {
      throw new Error(`store has no price for product ${PRODUCT_ID}`)
    }
    return { displayPrice }
  }

  async function restorePurchase(): Promise<Purchase | null> {
    await store.openConnection()
    let transaction = await findOwnedTransaction()
    if (!transaction) {
      // This asks for the Apple Account password, so it comes second.
      await restorePurchases().catch((error: unknown) => {
        if (!isUserCancelledError(error)) throw error
      })
      transaction = await findOwnedTransaction()
    }
    return transaction ? acceptTransaction(transaction) : null
  }

  return {
    getProduct,
    buy: () => {
      activeBuy ??= buyProduct().finally(() => {
        activeBuy = null
      })
      return activeBuy
    },
    restore: restorePurchase,
    subscribeToPurchases: (listener) => {
      listeners.add(listener)
      void reportUnfinishedTransactions()
      const unsubscribeFromLifecycle = lifecycle.subscribe(
        'foreground',
        reportUnfinishedTransactions
      )
      return () => {
        listeners.delete(listener)
        unsubscribeFromLifecycle()
      }
    }
  }
}
