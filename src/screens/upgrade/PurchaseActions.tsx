import { useMutation, useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { Button } from '../../components/ui/Button'
import { Notice } from '../../components/ui/Notice'
import { buyPro, restorePro } from '../../operations/purchases'
import { useAppContext } from '../../providers/AppContextProvider'
import { OUTCOME_NOTICES, STORE_UNAVAILABLE_NOTICE } from './purchaseNotices'

export function PurchaseActions(): ReactNode {
  const context = useAppContext()
  const product = useQuery({
    queryKey: ['product'],
    queryFn: () => context.services.billing.getProduct()
  })
  const transaction = useMutation({
    mutationFn: (action: 'buy' | 'restore') =>
      action === 'buy' ? buyPro(context) : restorePro(context)
  })
  const pendingAction = transaction.isPending ? transaction.variables : null
  const outcomeNotice = transaction.data && OUTCOME_NOTICES[transaction.data]
  const hasStoreFailed = product.isError || transaction.isError
  const notice = outcomeNotice ?? (hasStoreFailed && STORE_UNAVAILABLE_NOTICE)

  return (
    <>
      {notice && <Notice {...notice} />}
      {product.isSuccess ? (
        <Button
          label={
            pendingAction === 'buy'
              ? 'Buying…'
              : `Buy for ${product.data.displayPrice}`
          }
          isLoading={pendingAction === 'buy'}
          isDisabled={pendingAction === 'restore'}
          onPress={() => transaction.mutate('buy')}
        />
      ) : (
        <Button
          label={product.isFetching ? 'Loading price…' : 'Try again'}
          isLoading={product.isFetching}
          onPress={() => product.refetch()}
        />
      )}
      <Button
        variant="text"
        label="Restore purchase"
        isLoading={pendingAction === 'restore'}
        isDisabled={pendingAction === 'buy'}
        onPress={() => transaction.mutate('restore')}
      />
    </>
  )
}
