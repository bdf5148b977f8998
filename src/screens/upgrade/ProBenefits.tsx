import Bell from 'lucide-react-native/icons/bell'
import InfinityIcon from 'lucide-react-native/icons/infinity'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import HistoryIcon from 'lucide-react-native/icons/rotate-ccw-clock'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import type { ReactNode } from 'react'
import { FeatureRow } from '../../components/ui/FeatureRow'

export function ProBenefits(): ReactNode {
  return (
    <>
      <FeatureRow
        icon={InfinityIcon}
        title="Unlimited checks"
        description="No daily limit"
      />
      <FeatureRow
        icon={WandSparkles}
        title="Every preset"
        description="Memorable, Wi-Fi and Account login"
      />
      <FeatureRow
        icon={HistoryIcon}
        title="Full history"
        description="Every check, with its strength score"
      />
      <FeatureRow
        icon={LayoutGrid}
        title="Widgets"
        description="On your home and lock screen"
      />
      <FeatureRow
        icon={Bell}
        title="Email monitoring"
        description="An alert when a new breach names you"
      />
    </>
  )
}
