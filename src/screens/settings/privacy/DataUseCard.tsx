import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { Card } from '../../../components/ui/Card'
import { IconTile } from '../../../components/ui/IconTile'
import { Column, Row } from '../../../components/ui/Layout'
import { Text } from '../../../components/ui/Text'

type DataUseCardProps = {
  icon: LucideIcon
  title: string
  sent: string
  storedOnPhone: string
  storedOnServer: string
}

export function DataUseCard({
  icon,
  title,
  sent,
  storedOnPhone,
  storedOnServer
}: DataUseCardProps): ReactNode {
  const statements = [
    { label: 'Sent', text: sent },
    { label: 'Stored on this phone', text: storedOnPhone },
    { label: 'Stored on our server', text: storedOnServer }
  ]
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} size="small" />
        <Text role="heading" variant="bodyBold">
          {title}
        </Text>
      </Row>
      {statements.map(({ label, text }) => (
        <Column key={label} accessible>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
          <Text variant="small">{text}</Text>
        </Column>
      ))}
    </Card>
  )
}
