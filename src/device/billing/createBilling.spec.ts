import { setImmediate as flushPromises } from 'node:timers/promises'
import { Platform } from 'react-native'
import * as iapModule from 'react-native-iap'
import { ErrorCode, type Purchase as Transaction } from 'react-native-iap'
import { createBilling } from './createBilling'

jest.mock('react-native-nitro-modules', () => ({}))
jest.mock('react-native-iap', () => ({
  ...jest.createMockFromModule<object>('react-native-iap'),
  __esModule: true,
  isUserCancelledError:
    jest.requireActual('react-native-iap').isUserCancelledError
}))

const iap = jest.mocked(iapModule)
const lifecycle = { subscribe: jest.fn() }
const paidTransaction = {
  id: 'transaction1',
  productId: 'pro',
  purchaseState: 'purchased',
  purchaseToken: 'token1'
} as Transaction
const pendingTransaction: Transaction = {
  ...paidTransaction,
  purchaseState: 'pending'
}
const expectedPurchase = { platform: Platform.OS, token: 'token1' }
const expectedBuyResult = { status: 'purchased', purchase: expectedPurchase }

function emitTransaction(transaction: Transaction) {
  iap.purchaseUpdatedListener.mock.lastCall?.[0](transaction)
}

async function buyWithOutcome(outcome: Transaction | ErrorCode) {
  const result = createBilling(lifecycle).buy()
  await flushPromises()
  if (typeof outcome === 'object') emitTransaction(outcome)
  else
    iap.purchaseErrorListener.mock.lastCall?.[0]({ code: outcome, message: '' })
  return result
}

function setUnfinishedTransaction(transaction: Transaction) {
  iap.getAvailablePurchases.mockResolvedValue([transaction])
  iap.getPendingTransactionsIOS.mockResolvedValue([
    transaction as iapModule.PurchaseIOS
  ])
}

async function subscribeToPurchases() {
  const listener = jest.fn()
  createBilling(lifecycle).subscribeToPurchases(listener)
  await flushPromises()
  return listener
}

beforeEach(() => {
  jest.resetAllMocks()
  iap.initConnection.mockResolvedValue(true)
  iap.getAvailablePurchases.mockResolvedValue([])
  iap.getPendingTransactionsIOS.mockResolvedValue([])
  iap.requestPurchase.mockResolvedValue([])
  iap.finishTransaction.mockResolvedValue()
  iap.restorePurchases.mockResolvedValue()
})

describe('getProduct', () => {
  test('returns the localized price', async () => {
    iap.fetchProducts.mockResolvedValue([
      { displayPrice: '4,99 €' } as iapModule.Product
    ])

    expect(await createBilling(lifecycle).getProduct()).toEqual({
      displayPrice: '4,99 €'
    })
  })

  test('rejects if the store does not list the product', async () => {
    iap.fetchProducts.mockResolvedValue([])

    await expect(createBilling(lifecycle).getProduct()).rejects.toThrow(
      'no price'
    )
  })

  test('rejects if the store is unavailable', async () => {
    iap.initConnection.mockResolvedValue(false)

    await expect(createBilling(lifecycle).getProduct()).rejects.toThrow(
      'initConnection'
    )
  })
})

describe('buy', () => {
  test('returns the token of a paid transaction', async () => {
    expect(await buyWithOutcome(paidTransaction)).toEqual(expectedBuyResult)
  })

  test('finishes the transaction without consuming it', async () => {
    await buyWithOutcome(paidTransaction)

    expect(iap.finishTransaction.mock.calls).toEqual([
      [{ purchase: paidTransaction, isConsumable: false }]
    ])
  })

  test('returns the purchase even if finishing fails', async () => {
    iap.finishTransaction.mockRejectedValue(new Error('network error'))

    expect(await buyWithOutcome(paidTransaction)).toEqual(expectedBuyResult)
  })

  test('leaves a pending payment unfinished', async () => {
    expect(await buyWithOutcome(pendingTransaction)).toEqual({
      status: 'pending'
    })
    expect(iap.finishTransaction).not.toHaveBeenCalled()
  })

  test.each([
    [ErrorCode.UserCancelled, 'canceled'],
    [ErrorCode.DeferredPayment, 'pending']
  ])('maps the error %p to the status %p', async (errorCode, status) => {
    expect(await buyWithOutcome(errorCode)).toEqual({ status })
  })

  test('treats an owned product as purchased', async () => {
    iap.getAvailablePurchases.mockResolvedValue([paidTransaction])

    expect(await buyWithOutcome(ErrorCode.AlreadyOwned)).toEqual(
      expectedBuyResult
    )
  })

  test('rejects on any other store error', async () => {
    await expect(buyWithOutcome(ErrorCode.NetworkError)).rejects.toThrow(
      'network-error'
    )
  })

  test('opens one payment sheet for concurrent calls', async () => {
    const billing = createBilling(lifecycle)

    void billing.buy()
    void billing.buy()
    await flushPromises()

    expect(iap.requestPurchase).toHaveBeenCalledTimes(1)
  })
})

describe('restore', () => {
  test('returns an owned purchase without a sign-in prompt', async () => {
    iap.getAvailablePurchases.mockResolvedValue([paidTransaction])

    expect(await createBilling(lifecycle).restore()).toEqual(expectedPurchase)
    expect(iap.restorePurchases).not.toHaveBeenCalled()
  })

  test('returns a purchase that appears only after a store sync', async () => {
    iap.restorePurchases.mockImplementation(async () =>
      setUnfinishedTransaction(paidTransaction)
    )

    expect(await createBilling(lifecycle).restore()).toEqual(expectedPurchase)
  })

  test('returns null if the user cancels the sign-in prompt', async () => {
    iap.restorePurchases.mockRejectedValue({ code: ErrorCode.UserCancelled })

    expect(await createBilling(lifecycle).restore()).toBeNull()
  })
})

describe('subscribeToPurchases', () => {
  test('reports and finishes a payment that cleared while the app was closed', async () => {
    setUnfinishedTransaction(paidTransaction)

    const listener = await subscribeToPurchases()

    expect(listener.mock.calls).toEqual([[expectedPurchase]])
    expect(iap.finishTransaction).toHaveBeenCalledTimes(1)
  })

  test('reports a repeated store event once', async () => {
    const listener = await subscribeToPurchases()

    emitTransaction(paidTransaction)
    emitTransaction(paidTransaction)

    expect(listener.mock.calls).toEqual([[expectedPurchase]])
  })

  test('retries a failed finish on the return to the app', async () => {
    setUnfinishedTransaction(paidTransaction)
    iap.finishTransaction.mockRejectedValueOnce(new Error('network error'))
    await subscribeToPurchases()

    await lifecycle.subscribe.mock.lastCall[1]()

    expect(iap.finishTransaction).toHaveBeenCalledTimes(2)
  })

  test.each([
    { purchaseState: 'pending' },
    { productId: 'other' },
    { revocationDateIOS: 1_700_000_000_000 }
  ])('ignores a transaction with %j', async (fields) => {
    setUnfinishedTransaction({ ...paidTransaction, ...fields } as Transaction)

    expect(await subscribeToPurchases()).not.toHaveBeenCalled()
  })
})
