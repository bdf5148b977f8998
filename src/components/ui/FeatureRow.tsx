import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { useIsLargeText } from '../../theme/useIsLargeText'
import { IconTile } from './IconTile'
import { Column, Row } from './Layout'
import { Text } from './Text'

export type Feature = { icon: LucideIcon; title: string; description: string }

export function FeatureRow({ icon, title, description }: Feature): ReactNode {
  const isLargeText = useIsLargeText()
  return (
    <Row accessible gap="md">
      {!isLargeText && <IconTile icon={icon} size="small" />}
      <Column fill>
        <Text variant="bodyMedium">{title}</Text>
        <Text variant="small" color="textSecondary">
          {description}
        </Text>
      </Column>
    </Row>
  )
}
