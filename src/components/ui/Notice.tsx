import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { radii, spacing } from '../../theme/tokens'
import { Button, type ButtonAction } from './Button'
import { Card } from './Card'
import { Icon } from './Icon'
import { AdaptiveRow, Column } from './Layout'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

export type NoticeProps = {
  icon: LucideIcon
  title: string
  description?: string
  color?: 'warning' | 'primary' | 'info'
  action?: ButtonAction
}

export function Notice({
  icon,
  title,
  description,
  color = 'warning',
  action
}: NoticeProps): ReactNode {
  useAnnouncement(title)
  return (
    <Card tint={color} style={styles.card}>
      <AdaptiveRow gap="md">
        <Column style={styles.icon}>
          <Icon icon={icon} color={color} />
        </Column>
        <Column fill>
          <Text variant="smallBold" color={color}>
            {title}
          </Text>
          {description !== undefined && (
            <Text variant="small">{description}</Text>
          )}
        </Column>
      </AdaptiveRow>
      {action && <Button size="compact" {...action} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.control, paddingVertical: spacing.md },
  icon: { alignSelf: 'flex-start' }
})
