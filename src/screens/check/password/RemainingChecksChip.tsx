import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactNode } from 'react'
import { Chip } from '../../../components/ui/Chip'
import { FREE_DAILY_CHECK_LIMIT } from '../../../lib/pro/dailyLimit'
import { useAvailableCheckCount } from '../../../providers/useAccess'

export function RemainingChecksChip(): ReactNode {
  const checkCount = useAvailableCheckCount()
  if (checkCount === Infinity) {
    return <Chip icon={Sparkles} color="primary" label="Unlimited checks" />
  }
  return (
    <Chip
      color={checkCount === 0 ? 'warning' : 'textSecondary'}
      label={`${checkCount} of ${FREE_DAILY_CHECK_LIMIT} checks left today`}
    />
  )
}
