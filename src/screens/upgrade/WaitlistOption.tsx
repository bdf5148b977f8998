import BellPlus from 'lucide-react-native/icons/bell-plus'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { Button } from '../../components/ui/Button'
import { Notice } from '../../components/ui/Notice'
import { joinWaitlist } from '../../operations/joinWaitlist'
import { useAppContext } from '../../providers/AppContextProvider'

export function WaitlistOption(): ReactNode {
  const context = useAppContext()
  const { joined } = useStore(context.stores.waitlist)

  return joined ? (
    <Notice
      icon={CircleCheck}
      color="primary"
      title="You’re on the list"
      description="We took no contact details, so we’ll tell you here in the app once you can use it."
    />
  ) : (
    <Button
      variant="tinted"
      size="compact"
      icon={BellPlus}
      label="Notify me at launch"
      onPress={() => joinWaitlist(context)}
    />
  )
}
