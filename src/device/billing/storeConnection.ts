import {
  initConnection,
  type Purchase as Transaction,
  type PurchaseError,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase
} from 'react-native-iap'
import { PRODUCT_ID } from './transactions'

type RequestOutcome = { transaction: Transaction } | { error: PurchaseError }

type StoreConnection = {
  /** Does nothing if connected, and reconnects if the store service restarted. */
  openConnection: () => Promise<void>
  /** Shows the store's payment sheet and resolves to the event that ends it. */
  requestTransaction: () => Promise<RequestOutcome>
}

/**
 * Turns the library's events into a promise for the active request. A
 * transaction that arrives outside a request goes to `onUnrequestedTransaction`.
 */
export function createStoreConnection(
  onUnrequestedTransaction: (transaction: Transaction) => void
): StoreConnection {
  let hasListeners = false
  let resolveRequest: ((outcome: RequestOutcome) => void) | null = null

  function addListeners(): void {
    purchaseUpdatedListener(
      (transaction) => {
        if (transaction.productId !== PRODUCT_ID) return
        if (resolveRequest) resolveRequest({ transaction })
        else onUnrequestedTransaction(transaction)
      },
      // Buying an owned product on iOS repeats its transaction, and the request
      // needs that event.
      { dedupeTransactionIOS: false }
    )
    purchaseErrorListener((error) => resolveRequest?.({ error }))
    hasListeners = true
  }

  return {
    openConnection: async () => {
      if (!hasListeners) addListeners()
      const isConnected = await initConnection()
      if (!isConnected) throw new Error('initConnection returned false')
    },
    requestTransaction: () =>
      new Promise<RequestOutcome>((resolve, reject) => {
        resolveRequest = resolve
        requestPurchase({
          type: 'in-app',
          request: {
            apple: { sku: PRODUCT_ID },
            google: { skus: [PRODUCT_ID] }
          }
        }).catch(reject)
      }).finally(() => {
        resolveRequest = null
      })
  }
}
