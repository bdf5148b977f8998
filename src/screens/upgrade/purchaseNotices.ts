import Hourglass from 'lucide-react-native/icons/hourglass'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { NoticeProps } from '../../components/ui/Notice'
import type { PurchaseOutcome } from '../../operations/purchases'

export const STORE_UNAVAILABLE_NOTICE: NoticeProps = {
  icon: TriangleAlert,
  title: 'The store isn’t available',
  description: 'Check your connection and store account.'
}

export const OUTCOME_NOTICES: Record<PurchaseOutcome, NoticeProps | null> = {
  active: null,
  canceled: null,
  pending: {
    icon: Hourglass,
    color: 'info',
    title: 'Your purchase is pending',
    description: 'Pro unlocks once the store approves it.'
  },
  unverified: {
    icon: Hourglass,
    title: 'We couldn’t confirm your purchase yet',
    description: 'It’s saved, and we’ll try again each time you open Leaklight.'
  },
  inactive: {
    icon: Info,
    title: 'That purchase isn’t active',
    description: 'The store says it was refunded, canceled or not paid.'
  },
  nothingToRestore: {
    icon: Info,
    color: 'info',
    title: 'Nothing to restore',
    description: 'This store account hasn’t bought Pro.'
  }
}
