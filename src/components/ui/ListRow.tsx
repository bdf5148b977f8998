import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { sizes, spacing } from '../../theme/tokens'
import { useIsLargeText } from '../../theme/useIsLargeText'
import { Chip } from './Chip'
import { Icon } from './Icon'
import { IconTile } from './IconTile'
import { Row } from './Layout'
import { Text } from './Text'
import { Touchable } from './Touchable'

type ListRowProps = {
  label: string
  onPress: () => void
  icon?: LucideIcon
  value?: string
  /** Replaces the chevron. */
  badge?: string
}

export function ListRow({
  label,
  onPress,
  icon,
  value,
  badge
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText()
  const detail = value ?? badge
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      onPress={onPress}
      style={styles.row}
    >
      {icon && !isLargeText && (
        <IconTile
          icon={icon}
          size="small"
          color={badge ? 'textSecondary' : 'primary'}
        />
      )}
      <Row fill wrap gap="xs" justify="space-between">
        <Text variant="bodyMedium">{label}</Text>
        {value !== undefined && (
          <Text variant="small" color="textSecondary">
            {value}
          </Text>
        )}
        {badge !== undefined && <Chip label={badge} color="warning" />}
      </Row>
      {badge === undefined && <Icon icon={ChevronRight} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: 10
  }
})
