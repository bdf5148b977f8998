import { useNavigation } from '@react-navigation/native'
import MailCheck from 'lucide-react-native/icons/mail-check'
import MailWarning from 'lucide-react-native/icons/mail-warning'
import Trash from 'lucide-react-native/icons/trash'
import type { ComponentProps, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Card } from '../../../components/ui/Card'
import { Chip } from '../../../components/ui/Chip'
import { ConfirmationSheet } from '../../../components/ui/ConfirmationSheet'
import { IconButton } from '../../../components/ui/IconButton'
import { Column } from '../../../components/ui/Layout'
import { Text } from '../../../components/ui/Text'
import { Touchable } from '../../../components/ui/Touchable'
import { useSheetControls } from '../../../components/ui/useSheetControls'
import { formatDayAndTime } from '../../../lib/dates'
import type { MonitoredEmail } from '../../../lib/email/monitoredEmail'
import { formatBreachCount, formatQuantity } from '../../../lib/numbers'
import { showEmailResult } from '../../../operations/checkTab'
import { stopMonitoring } from '../../../operations/monitoring'
import { useAppContext } from '../../../providers/AppContextProvider'
import { useStartOfToday } from '../../../providers/useClockValue'
import { spacing } from '../../../theme/tokens'

function getStatusChipProps(
  email: MonitoredEmail
): ComponentProps<typeof Chip> {
  const unseenCount = email.unseenBreachNames.length
  const knownCount = email.knownBreachNames.length
  if (unseenCount > 0) {
    return {
      icon: MailWarning,
      color: 'danger',
      label: formatQuantity(unseenCount, 'new breach', 'new breaches')
    }
  }
  if (knownCount > 0)
    return { icon: MailWarning, label: formatBreachCount(knownCount) }
  return { icon: MailCheck, color: 'primary', label: 'None found' }
}

export function MonitoredEmailCard({
  email
}: {
  email: MonitoredEmail
}): ReactNode {
  const context = useAppContext()
  const navigation = useNavigation()
  const today = useStartOfToday()
  const [removalSheet, openRemovalSheet] = useSheetControls()
  const chipProps = getStatusChipProps(email)
  const lastCheckText = `Last checked: ${formatDayAndTime(new Date(email.lastCheckedAt), today)}`

  function openResult(): void {
    showEmailResult(context, email.address)
    navigation.navigate('Check')
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${email.address}, ${chipProps.label}. ${lastCheckText}`}
        onPress={openResult}
        style={styles.summary}
      >
        <Column>
          <Text variant="bodyMedium">{email.address}</Text>
          <Text variant="small" color="textSecondary">
            {lastCheckText}
          </Text>
        </Column>
        <Column align="flex-start">
          <Chip {...chipProps} />
        </Column>
      </Touchable>
      <IconButton
        icon={Trash}
        label={`Remove ${email.address}`}
        onPress={openRemovalSheet}
      />
      <ConfirmationSheet
        {...removalSheet}
        title="Stop monitoring?"
        description={`You’ll get no more alerts for ${email.address}.`}
        action={{
          label: 'Stop monitoring',
          onPress: () => stopMonitoring(context, email)
        }}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingRight: spacing.xs
  },
  summary: { flex: 1, gap: spacing.sm }
})
