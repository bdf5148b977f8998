import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import {
  getTintColor,
  radii,
  spacing,
  type ColorName
} from '../../theme/tokens'
import { useColors } from '../../theme/useColors'
import { Icon } from './Icon'
import { Row } from './Layout'
import { Text } from './Text'

type ChipProps = {
  label: string
  color?: ColorName
  icon?: LucideIcon
  variant?: 'captionBold' | 'mono'
}

export function Chip({
  label,
  color = 'textSecondary',
  icon,
  variant = 'captionBold'
}: ChipProps): ReactNode {
  const backgroundColor = getTintColor(useColors()[color])
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor }]}>
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant={variant} color={color}>
        {label}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    borderRadius: radii.chip,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs
  }
})
