import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radii, spacing } from '../../theme/tokens'
import { useColors } from '../../theme/useColors'

// The library's own parts present themselves to screen readers as sliders.

export function SheetBackground({
  style
}: BottomSheetBackgroundProps): ReactNode {
  return (
    <View
      style={[
        style,
        styles.background,
        { backgroundColor: useColors().surface }
      ]}
    />
  )
}

export function SheetHandle(): ReactNode {
  return (
    <View style={[styles.handle, { backgroundColor: useColors().border }]} />
  )
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none'
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.md,
    borderRadius: radii.pill
  }
})
