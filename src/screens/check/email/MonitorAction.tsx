import { useNavigation } from '@react-navigation/native'
import Bell from 'lucide-react-native/icons/bell'
import BellRing from 'lucide-react-native/icons/bell-ring'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { PermissionNotice } from '../../../components/PermissionNotice'
import { Button } from '../../../components/ui/Button'
import { ListCard } from '../../../components/ui/ListCard'
import { ListRow } from '../../../components/ui/ListRow'
import { findByAddress } from '../../../lib/email/monitoredEmail'
import { startMonitoring } from '../../../operations/monitoring'
import { useAppContext } from '../../../providers/AppContextProvider'
import { useIsPro } from '../../../providers/useAccess'
import type { EmailResult } from '../../../stores/transient/lookupResults'

export function MonitorAction({ result }: { result: EmailResult }): ReactNode {
  const context = useAppContext()
  const navigation = useNavigation()
  const isPro = useIsPro()
  const monitoredEmail = useStore(context.stores.monitoredEmails, (emails) =>
    findByAddress(emails, result.address)
  )

  if (!monitoredEmail) {
    return (
      <Button
        icon={Bell}
        label="Monitor this address"
        onPress={() => startMonitoring(context, result)}
      />
    )
  }
  return (
    <>
      <ListCard>
        <ListRow
          icon={BellRing}
          label="Monitoring"
          value={isPro ? 'On' : 'Paused'}
          onPress={() =>
            navigation.navigate('Settings', {
              screen: 'MonitoredEmails',
              initial: false,
              pop: true
            })
          }
        />
      </ListCard>
      {isPro && <PermissionNotice />}
    </>
  )
}
