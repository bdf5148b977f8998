import { Platform } from 'react-native'
import {
  getAvailablePurchases,
  getPendingTransactionsIOS,
  type Purchase as Transaction
} from 'react-native-iap'
import type { Purchase } from '../../api/generated'

export const PRODUCT_ID = 'pro'

/** Returns null unless `transaction` is a paid, unrevoked purchase of Pro. */
export function parsePurchase(transaction: Transaction): Purchase | null {
  const { productId, purchaseState, purchaseToken } = transaction
  const isRevoked =
    'revocationDateIOS' in transaction && Boolean(transaction.revocationDateIOS)
  const isPaid = purchaseState === 'purchased' && !isRevoked
  if (productId !== PRODUCT_ID || !isPaid || !purchaseToken) return null
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    token: purchaseToken
  }
}

/** On Android, the result can be a transaction whose payment is pending. */
export async function findOwnedTransaction(): Promise<Transaction | undefined> {
  const transactions = await getAvailablePurchases()
  return transactions.find(({ productId }) => productId === PRODUCT_ID)
}

export async function listUnfinishedTransactions(): Promise<Transaction[]> {
  if (Platform.OS === 'ios') return getPendingTransactionsIOS()
  const transactions = await getAvailablePurchases()
  return transactions.filter(
    (transaction) =>
      !(
        'isAcknowledgedAndroid' in transaction &&
        transaction.isAcknowledgedAndroid
      )
  )
}
