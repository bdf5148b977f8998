import BadgeCheck from 'lucide-react-native/icons/badge-check'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactNode } from 'react'
import { Card } from '../../components/ui/Card'
import { FeatureRow, type Feature } from '../../components/ui/FeatureRow'
import { Icon } from '../../components/ui/Icon'
import { Column, Row } from '../../components/ui/Layout'
import { Touchable } from '../../components/ui/Touchable'
import { useAppContext } from '../../providers/AppContextProvider'
import { useIsPro } from '../../providers/useAccess'

const PRO_OFFER: Feature = {
  icon: Sparkles,
  title: 'Get Leaklight Pro',
  description: 'Upgrade or restore a purchase'
}
const PRO_STATUS: Feature = {
  icon: BadgeCheck,
  title: 'Leaklight Pro is active',
  description: 'Everything is unlocked'
}

export function ProCard(): ReactNode {
  const { upgradeSheet } = useAppContext().stores
  const content = useIsPro() ? PRO_STATUS : PRO_OFFER
  return (
    <Touchable
      aria-label={content.title}
      accessibilityHint={content.description}
      onPress={() => upgradeSheet.openSheet('settings')}
    >
      <Card tint="primary">
        <Row gap="sm">
          <Column fill>
            <FeatureRow {...content} />
          </Column>
          <Icon icon={ChevronRight} color="primary" />
        </Row>
      </Card>
    </Touchable>
  )
}
