import { useNavigation } from '@react-navigation/native'
import CirclePause from 'lucide-react-native/icons/circle-pause'
import Mail from 'lucide-react-native/icons/mail'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { PermissionNotice } from '../../../components/PermissionNotice'
import { Button } from '../../../components/ui/Button'
import { DetailScreen } from '../../../components/ui/DetailScreen'
import { EmptyState } from '../../../components/ui/EmptyState'
import { Notice } from '../../../components/ui/Notice'
import { Text } from '../../../components/ui/Text'
import { showEmailForm } from '../../../operations/checkTab'
import { useAppContext } from '../../../providers/AppContextProvider'
import { useIsPro } from '../../../providers/useAccess'
import { MonitoredEmailCard } from './MonitoredEmailCard'

export function MonitoredEmailsScreen(): ReactNode {
  const context = useAppContext()
  const navigation = useNavigation()
  const isPro = useIsPro()
  const emails = useStore(context.stores.monitoredEmails)

  function openEmailForm(): void {
    showEmailForm(context, '')
    navigation.navigate('Check')
  }

  const addAction = { label: 'Add an address', onPress: openEmailForm }
  const upgradeAction = {
    label: 'Get Leaklight Pro',
    onPress: () => context.stores.upgradeSheet.openSheet('monitoring')
  }

  return (
    <DetailScreen title="Monitored emails">
      {emails.length === 0 ? (
        <EmptyState
          icon={Mail}
          title="No addresses yet"
          description="Leaklight Pro checks your addresses about twice a day and alerts you to new breaches."
          action={isPro ? addAction : upgradeAction}
        />
      ) : (
        <>
          {isPro ? (
            <PermissionNotice />
          ) : (
            <Notice
              icon={CirclePause}
              title="Monitoring is paused"
              description="Your addresses are kept, and checks resume with Pro."
              action={upgradeAction}
            />
          )}
          {emails.map((email) => (
            <MonitoredEmailCard key={email.id} email={email} />
          ))}
          {isPro && <Button variant="tinted" icon={Plus} {...addAction} />}
          <Text variant="caption" color="textSecondary" align="center">
            This list stays on your phone. Monitoring sends each address for a
            lookup about every 12 hours.
          </Text>
        </>
      )}
    </DetailScreen>
  )
}
