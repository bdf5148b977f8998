import { useNavigation, type NavigationProp } from '@react-navigation/native'
import { addDays } from 'date-fns/addDays'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import {
  getStrengthColor,
  STATUS_APPEARANCES
} from '../../components/statusAppearance'
import { StrengthGauge } from '../../components/StrengthGauge'
import { Card } from '../../components/ui/Card'
import { Chip } from '../../components/ui/Chip'
import { Column, Row } from '../../components/ui/Layout'
import { Text } from '../../components/ui/Text'
import { formatDay, formatTime } from '../../lib/dates'
import type { HistoryEntry } from '../../lib/history/historyEntry'
import { STATUS_LABELS } from '../../lib/history/historySummary'
import { getFingerprint } from '../../lib/range/passwordHash'
import { deleteHistoryEntry } from '../../operations/history'
import { useAppContext } from '../../providers/AppContextProvider'
import type { HistoryStackParams } from '../../routes'
import { spacing } from '../../theme/tokens'
import { useIsNarrow } from '../../theme/useIsNarrow'
import { DeletableRow } from './DeletableRow'

type HistoryRowProps = { entry: HistoryEntry; today: Date; showsScore: boolean }

export const HistoryRow = memo(function HistoryRow({
  entry,
  today,
  showsScore
}: HistoryRowProps): ReactNode {
  const context = useAppContext()
  const navigation = useNavigation<NavigationProp<HistoryStackParams>>()
  const isNarrow = useIsNarrow()
  const { status, score } = entry
  const fingerprint = getFingerprint(entry.hashHex)
  const checkedAt = new Date(entry.checkedAt)
  const dateText =
    checkedAt >= addDays(today, -1)
      ? formatTime(checkedAt)
      : formatDay(checkedAt, today)
  const label = `${fingerprint}, ${STATUS_LABELS[status]}, ${dateText}`
  const statusChip = (
    <Chip {...STATUS_APPEARANCES[status]} label={STATUS_LABELS[status]} />
  )

  return (
    <DeletableRow
      label={showsScore ? `${label}, strength ${score}` : label}
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
      onDelete={() => deleteHistoryEntry(context, entry)}
    >
      <Card
        testID="history-row"
        style={[styles.card, isNarrow && styles.narrowCard]}
      >
        {showsScore && (
          <StrengthGauge
            size="small"
            score={score}
            color={getStrengthColor(score, status)}
          />
        )}
        <Column fill>
          <Row wrap gap="xs" justify="space-between">
            <Text variant="mono">{fingerprint}</Text>
            {isNarrow && statusChip}
          </Row>
          <Text variant="small" color="textSecondary">
            {dateText}
          </Text>
        </Column>
        {!isNarrow && statusChip}
      </Card>
    </DeletableRow>
  )
})

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md
  },
  narrowCard: { paddingHorizontal: spacing.md, gap: spacing.sm }
})
