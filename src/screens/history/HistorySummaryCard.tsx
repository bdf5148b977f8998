import type { ReactNode } from 'react'
import { Card } from '../../components/ui/Card'
import { Column } from '../../components/ui/Layout'
import { ProportionBar } from '../../components/ui/ProportionBar'
import { Text } from '../../components/ui/Text'
import type { HistoryEntry } from '../../lib/history/historyEntry'
import {
  countCompromisedEntries,
  describeCompromisedCount
} from '../../lib/history/historySummary'
import { formatQuantity } from '../../lib/numbers'

export function HistorySummaryCard({
  entries
}: {
  entries: readonly HistoryEntry[]
}): ReactNode {
  const compromisedCount = countCompromisedEntries(entries)
  return (
    <Card accessible>
      <Column>
        <Text variant="heading">
          {describeCompromisedCount(compromisedCount)}
        </Text>
        <Text variant="small" color="textSecondary">
          {formatQuantity(entries.length, 'password')} checked on this phone
        </Text>
      </Column>
      <ProportionBar
        segments={[
          { color: 'primary', value: entries.length - compromisedCount },
          { color: 'danger', value: compromisedCount }
        ]}
      />
    </Card>
  )
}
