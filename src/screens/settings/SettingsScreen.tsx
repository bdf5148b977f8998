import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import Bell from 'lucide-react-native/icons/bell'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import Lock from 'lucide-react-native/icons/lock'
import Mail from 'lucide-react-native/icons/mail'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { APP_VERSION } from '../../appVersion'
import { Column } from '../../components/ui/Layout'
import { ListCard } from '../../components/ui/ListCard'
import { ListRow } from '../../components/ui/ListRow'
import { ScrollScreen } from '../../components/ui/Screen'
import { ScreenTitle } from '../../components/ui/ScreenTitle'
import { SectionLabel } from '../../components/ui/SectionLabel'
import { Text } from '../../components/ui/Text'
import { contactSupport } from '../../operations/contactSupport'
import { useAppContext } from '../../providers/AppContextProvider'
import { useIsPro } from '../../providers/useAccess'
import type { SettingsStackParams } from '../../routes'
import { ProCard } from './ProCard'
import {
  summarizeMonitoring,
  summarizeNotifications
} from './settingsSummaries'

export function SettingsScreen({
  navigation
}: NativeStackScreenProps<SettingsStackParams, 'SettingsList'>): ReactNode {
  const context = useAppContext()
  const isPro = useIsPro()
  const prefs = useStore(context.stores.notificationPrefs)
  const permission = useStore(context.stores.notificationPermission)
  const emails = useStore(context.stores.monitoredEmails)

  return (
    <ScrollScreen>
      <ScreenTitle title="Settings" />
      <ProCard />
      <SectionLabel>Alerts</SectionLabel>
      <ListCard>
        <ListRow
          icon={Bell}
          label="Notifications"
          value={summarizeNotifications(prefs, permission)}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon={Mail}
          label="Monitored emails"
          value={summarizeMonitoring(emails, isPro)}
          onPress={() => navigation.navigate('MonitoredEmails')}
        />
        <ListRow
          icon={LayoutGrid}
          label="Widgets"
          value={isPro ? undefined : 'Pro'}
          onPress={() => navigation.navigate('WidgetGuide')}
        />
      </ListCard>
      <SectionLabel>About</SectionLabel>
      <ListCard>
        <ListRow
          icon={Lock}
          label="How your privacy works"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon={LifeBuoy}
          label="Support"
          onPress={() => contactSupport(context)}
        />
      </ListCard>
      <Column align="center">
        <Text variant="caption" color="textSecondary">
          Leaklight {APP_VERSION}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          No account. No tracking.
        </Text>
      </Column>
    </ScrollScreen>
  )
}
