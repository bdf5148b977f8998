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
import { useIsNarrow } from '../../theme/useIsNarrow'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

export type ButtonAction = { label: string; onPress: () => void }

type ButtonProps = ButtonAction & {
  variant?: 'filled' | 'tinted' | 'surface' | 'text'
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
  const isNarrow = useIsNarrow()
  const accentColor = isDisabled ? 'textSecondary' : color
  const isFilled = variant === 'filled' && !isDisabled
  const labelColor = isFilled ? 'onPrimary' : accentColor
  const tintColor = getTintColor(colors[accentColor])
  const backgroundColor = {
    filled: isFilled ? colors[accentColor] : tintColor,
    tinted: tintColor,
    surface: colors.surface,
    text: undefined
  }[variant]

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, styles[size], { backgroundColor }, style]}
      {...props}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      )}
      {icon && !isLoading && !isNarrow && (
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
    maxWidth: '100%',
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
