import type { ReactNode } from 'react'
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle
} from 'react-native'

type TouchableProps = Omit<PressableProps, 'style'> & {
  'aria-label': string
  style?: StyleProp<ViewStyle>
}

/** The base of every control: it requires a label and has a pressed state. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } })
