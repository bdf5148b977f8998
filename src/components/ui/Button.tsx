import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle
} from 'react-native'
import { getTintColor, radii, sizes, spacing } from '../../theme/tokens'
import { useColors } from '../../theme/useColors'
import { useIsLargeText } from '../../theme/useIsLargeText'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

export type ButtonAction = { label: string; onPress: () => void }

type ButtonProps = ButtonAction & {
  variant?: 'filled' | 'tinted' | 'text'
  color?: 'primary' | 'danger' | 'textSecondary'
  size?: 'regular' | 'compact'
  icon?: LucideIcon
  isDisabled?: boolean
  isLoading?: boolean
  style?: StyleProp<ViewStyle>
  testID?: string
}

export function Button({
  label,
  variant = 'filled',
  color = 'primary',
  size = variant === 'text' ? 'compact' : 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors()
  const isLargeText = useIsLargeText()
  const accentColor = isDisabled ? 'textSecondary' : color
  const isFilled = variant === 'filled' && !isDisabled
  const labelColor = isFilled ? 'onPrimary' : accentColor
  const backgroundColor = isFilled
    ? colors[accentColor]
    : getTintColor(colors[accentColor])

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        styles[size],
        variant !== 'text' && { backgroundColor },
        style
      ]}
      {...props}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      )}
      {icon && !isLoading && !isLargeText && (
        <Icon
          icon={icon}
          color={labelColor}
          size={size === 'compact' ? 16 : 20}
        />
      )}
      <Text
        variant={size === 'compact' ? 'smallBold' : 'bodyBold'}
        color={labelColor}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    paddingVertical: spacing.sm
  },
  regular: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    gap: spacing.sm
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    gap: 6
  }
})
