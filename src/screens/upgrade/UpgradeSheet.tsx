import { useNavigation } from '@react-navigation/native'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import BellRing from 'lucide-react-native/icons/bell-ring'
import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { Button } from '../../components/ui/Button'
import { IconTile } from '../../components/ui/IconTile'
import { Column } from '../../components/ui/Layout'
import { Notice } from '../../components/ui/Notice'
import { Sheet } from '../../components/ui/Sheet'
import { Text } from '../../components/ui/Text'
import { useAnnouncement } from '../../components/ui/useAnnouncement'
import { useAppContext } from '../../providers/AppContextProvider'
import { useIsPro } from '../../providers/useAccess'
import { useIsNarrow } from '../../theme/useIsNarrow'
import { ProBenefits } from './ProBenefits'
import { PurchaseActions } from './PurchaseActions'
import { UPGRADE_REASON_TEXTS } from './upgradeReasonTexts'
import { WaitlistOption } from './WaitlistOption'

const PRO_TITLE = 'You have Pro'

export function UpgradeSheet(): ReactNode {
  const { stores } = useAppContext()
  const navigation = useNavigation()
  const isPro = useIsPro()
  const isNarrow = useIsNarrow()
  const { isOpen, reason } = useStore(stores.upgradeSheet)
  const waitlist = useStore(stores.waitlist)
  const isWaitlistNoticeDue =
    isPro && waitlist.joined && !waitlist.hasSeenNotice
  useAnnouncement(isOpen && isPro ? PRO_TITLE : undefined)

  function closeSheet(): void {
    stores.upgradeSheet.closeSheet()
    if (isWaitlistNoticeDue)
      void stores.waitlist.saveChanges({ hasSeenNotice: true })
  }

  function openEmailCheck(): void {
    closeSheet()
    stores.checkMode.setState('email')
    navigation.navigate('Check')
  }

  return (
    <Sheet
      label="Leaklight Pro"
      isOpen={isOpen || isWaitlistNoticeDue}
      onClose={closeSheet}
      footer={
        isPro ? (
          <Button label="Done" onPress={closeSheet} />
        ) : (
          <PurchaseActions />
        )
      }
    >
      {!isNarrow && (
        <IconTile icon={isPro ? BadgeCheck : Sparkles} size="large" />
      )}
      <Column>
        <Text role="heading" variant="title">
          {isPro ? PRO_TITLE : 'Leaklight Pro'}
        </Text>
        <Text color="textSecondary">
          {isPro
            ? 'Everything is unlocked. Thank you.'
            : UPGRADE_REASON_TEXTS[reason]}
        </Text>
      </Column>
      {!isPro && reason === 'monitoring' && <WaitlistOption />}
      {isWaitlistNoticeDue && (
        <Notice
          icon={BellRing}
          color="primary"
          title="Email monitoring is ready"
          description="You asked us to tell you. It’s yours now."
          action={{ label: 'Monitor an address', onPress: openEmailCheck }}
        />
      )}
      <ProBenefits />
    </Sheet>
  )
}
