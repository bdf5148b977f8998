import ListFilter from 'lucide-react-native/icons/list-filter'
import Lock from 'lucide-react-native/icons/lock'
import { useMemo, useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/ui/Button'
import { Card } from '../../components/ui/Card'
import { FeatureRow } from '../../components/ui/FeatureRow'
import { Column } from '../../components/ui/Layout'
import { ListCard } from '../../components/ui/ListCard'
import { ListRow } from '../../components/ui/ListRow'
import { ListScreen } from '../../components/ui/ListScreen'
import { ScreenTitle } from '../../components/ui/ScreenTitle'
import { SectionLabel } from '../../components/ui/SectionLabel'
import {
  SegmentedControl,
  type Segment
} from '../../components/ui/SegmentedControl'
import type { HistoryEntry } from '../../lib/history/historyEntry'
import {
  filterEntries,
  getVisibleEntries,
  insertDayHeadings,
  type HistoryFilter
} from '../../lib/history/historyList'
import { STATUS_LABELS } from '../../lib/history/historySummary'
import { formatQuantity } from '../../lib/numbers'
import { useAppContext } from '../../providers/AppContextProvider'
import { useIsPro } from '../../providers/useAccess'
import { useStartOfToday } from '../../providers/useClockValue'
import { spacing } from '../../theme/tokens'
import { HistoryRow } from './HistoryRow'
import { HistorySummaryCard } from './HistorySummaryCard'

const FILTER_SEGMENTS: Segment<HistoryFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'safe', label: STATUS_LABELS.safe },
  { value: 'compromised', label: STATUS_LABELS.compromised }
]

type HistoryListProps = {
  entries: readonly HistoryEntry[]
  onClearAll: () => void
}

export function HistoryList({
  entries,
  onClearAll
}: HistoryListProps): ReactNode {
  const { upgradeSheet } = useAppContext().stores
  const isPro = useIsPro()
  const today = useStartOfToday()
  const [filter, setFilter] = useState<HistoryFilter>('all')
  const visibleEntries = useMemo(
    () => getVisibleEntries(entries, isPro),
    [entries, isPro]
  )
  const items = useMemo(
    () => insertDayHeadings(filterEntries(visibleEntries, filter), today),
    [visibleEntries, filter, today]
  )
  const hiddenCount = entries.length - visibleEntries.length

  return (
    <ListScreen
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      renderItem={(item) =>
        typeof item === 'string' ? (
          <SectionLabel>{item}</SectionLabel>
        ) : (
          <HistoryRow entry={item} today={today} showsScore={isPro} />
        )
      }
      ListHeaderComponent={
        <Column gap="md">
          <ScreenTitle
            title="History"
            accessory={
              <Button
                variant="text"
                color="danger"
                label="Clear all"
                onPress={onClearAll}
                style={styles.clearButton}
              />
            }
          />
          <HistorySummaryCard entries={entries} />
          <SegmentedControl
            label="Filter"
            segments={FILTER_SEGMENTS}
            selectedValue={filter}
            onSelect={setFilter}
          />
        </Column>
      }
      ListEmptyComponent={
        <Card>
          <FeatureRow
            icon={ListFilter}
            title={`No ${filter} results`}
            description={
              hiddenCount > 0
                ? `The filter covers your latest ${visibleEntries.length} checks.`
                : 'Choose All to see your other checks.'
            }
          />
        </Card>
      }
      ListFooterComponent={
        hiddenCount > 0 ? (
          <ListCard>
            <ListRow
              icon={Lock}
              label={`See ${formatQuantity(hiddenCount, 'more check')} with Pro`}
              onPress={() => upgradeSheet.openSheet('history')}
            />
          </ListCard>
        ) : null
      }
    />
  )
}

const styles = StyleSheet.create({
  clearButton: { marginHorizontal: -spacing.sm }
})
