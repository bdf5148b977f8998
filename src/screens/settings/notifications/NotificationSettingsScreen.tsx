import type { ReactNode } from 'react'
import { PermissionNotice } from '../../../components/PermissionNotice'
import { DetailScreen } from '../../../components/ui/DetailScreen'
import { ListCard } from '../../../components/ui/ListCard'
import { SectionLabel } from '../../../components/ui/SectionLabel'
import { Text } from '../../../components/ui/Text'
import { REMINDER_TIME_OF_DAY } from '../../../lib/alerts/deliveryTime'
import { formatTimeOfDay } from '../../../lib/alerts/timeOfDay'
import { AlertTypeSwitch } from './AlertTypeSwitch'
import { QuietHoursCard } from './QuietHoursCard'

export function NotificationSettingsScreen(): ReactNode {
  return (
    <DetailScreen title="Notifications">
      <PermissionNotice />
      <SectionLabel>Tell me about</SectionLabel>
      <ListCard>
        <AlertTypeSwitch
          alertType="newBreach"
          label="New breaches"
          description="For the emails you monitor"
        />
        <AlertTypeSwitch
          alertType="weeklyReminder"
          label="Weekly reminder"
          description={`To check a password, Sundays at ${formatTimeOfDay(REMINDER_TIME_OF_DAY)}`}
        />
      </ListCard>
      <SectionLabel>Timing</SectionLabel>
      <QuietHoursCard />
      <Text variant="caption" color="textSecondary" align="center">
        Alerts are made on this phone and never show your address.
      </Text>
    </DetailScreen>
  )
}
