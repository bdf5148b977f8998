import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import {
  getOutlineColor,
  getTintColor,
  radii,
  spacing,
  type ColorName
} from '../../theme/tokens'
import { useColors } from '../../theme/useColors'

type CardProps = ViewProps & { tint?: ColorName }

export function Card({ tint, style, ...props }: CardProps): ReactNode {
  const colors = useColors()
  const colorStyle = tint
    ? {
        backgroundColor: getTintColor(colors[tint]),
        borderColor: getOutlineColor(colors[tint])
      }
    : { backgroundColor: colors.surface, borderColor: colors.border }
  return <View style={[styles.card, colorStyle, style]} {...props} />
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderRadius: radii.card,
    padding: spacing.lg,
    gap: spacing.md
  }
})
