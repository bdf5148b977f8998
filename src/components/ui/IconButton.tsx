import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { sizes, type ColorName } from '../../theme/tokens'
import { Icon } from './Icon'
import { IconTile } from './IconTile'
import { Touchable } from './Touchable'

type IconButtonProps = {
  icon: LucideIcon
  label: string
  onPress: () => void
  variant?: 'plain' | 'tinted'
  color?: ColorName
  isDisabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      {variant === 'tinted' ? (
        <IconTile icon={icon} color={color} size="small" />
      ) : (
        <Icon icon={icon} color={color} size={22} />
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center'
  },
  disabled: { opacity: 0.35 }
})
