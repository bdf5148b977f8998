import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { describeStrength } from '../../components/statusAppearance'
import { Chip } from '../../components/ui/Chip'
import { Row } from '../../components/ui/Layout'
import { ListCard } from '../../components/ui/ListCard'
import { Text } from '../../components/ui/Text'
import { Touchable } from '../../components/ui/Touchable'
import { formatDayAndTime } from '../../lib/dates'
import type { HistoryEntry } from '../../lib/history/historyEntry'
import { formatBreachCount } from '../../lib/numbers'
import { getFingerprint } from '../../lib/range/passwordHash'
import { useAppContext } from '../../providers/AppContextProvider'
import { useIsPro } from '../../providers/useAccess'
import { useStartOfToday } from '../../providers/useClockValue'
import { sizes, spacing } from '../../theme/tokens'

export function EntryPropertiesCard({
  entry
}: {
  entry: HistoryEntry
}): ReactNode {
  const { upgradeSheet } = useAppContext().stores
  const isPro = useIsPro()
  const today = useStartOfToday()

  return (
    <ListCard>
      <PropertyRow label="Fingerprint">
        <Text variant="mono">{getFingerprint(entry.hashHex)}</Text>
      </PropertyRow>
      <PropertyRow label="Found in">
        <Text variant="bodyMedium">{formatBreachCount(entry.breachCount)}</Text>
      </PropertyRow>
      <PropertyRow label="Last checked">
        <Text variant="bodyMedium">
          {formatDayAndTime(new Date(entry.checkedAt), today)}
        </Text>
      </PropertyRow>
      {isPro ? (
        <PropertyRow label="Strength">
          <Text variant="bodyMedium">
            {entry.score} · {describeStrength(entry.score, entry.status)}
          </Text>
        </PropertyRow>
      ) : (
        <Touchable
          aria-label="Strength, locked"
          onPress={() => upgradeSheet.openSheet('scores')}
        >
          <PropertyRow label="Strength">
            <Chip icon={Lock} color="primary" label="See with Pro" />
          </PropertyRow>
        </Touchable>
      )}
    </ListCard>
  )
}

function PropertyRow({
  label,
  children
}: {
  label: string
  children: ReactNode
}): ReactNode {
  return (
    <Row wrap justify="space-between" style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      {children}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    alignContent: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.sm
  }
})
