import { memo, type ReactNode } from 'react'
import type { BreachRecord } from '../../../api/generated'
import { Card } from '../../../components/ui/Card'
import { Chip } from '../../../components/ui/Chip'
import { Tile } from '../../../components/ui/IconTile'
import { Column, Row } from '../../../components/ui/Layout'
import { Text } from '../../../components/ui/Text'
import { formatCalendarDate } from '../../../lib/dates'
import { isPasswordDataClass } from '../../../lib/email/breaches'
import { useIsLargeText } from '../../../theme/useIsLargeText'

type BreachCardProps = { breach: BreachRecord; isNew: boolean }

export const BreachCard = memo(function BreachCard({
  breach,
  isNew
}: BreachCardProps): ReactNode {
  const isLargeText = useIsLargeText()
  const [initial] = Array.from(breach.title.toUpperCase())
  const passwordClasses = breach.dataClasses.filter(isPasswordDataClass)
  const otherClasses = breach.dataClasses.filter(
    (dataClass) => !isPasswordDataClass(dataClass)
  )

  return (
    <Card accessible testID="breach-card">
      <Row gap="md">
        {!isLargeText && (
          <Tile color="info">
            <Text variant="heading" color="info" maxFontSizeMultiplier={1}>
              {initial}
            </Text>
          </Tile>
        )}
        <Column fill>
          <Text variant="bodyMedium">{breach.title}</Text>
          <Text variant="small" color="textSecondary">
            {formatCalendarDate(breach.breachDate)}
          </Text>
        </Column>
        {isNew && <Chip color="warning" label="New" />}
      </Row>
      <Row wrap gap="sm">
        {passwordClasses.map((dataClass) => (
          <Chip key={dataClass} color="danger" label={dataClass} />
        ))}
        {otherClasses.map((dataClass) => (
          <Chip key={dataClass} label={dataClass} />
        ))}
      </Row>
    </Card>
  )
})
