import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radii, spacing } from '../../theme/tokens'
import { useColors } from '../../theme/useColors'
import { useIsNarrow } from '../../theme/useIsNarrow'
import { Row } from './Layout'
import { Text } from './Text'
import { Touchable } from './Touchable'

export type Segment<Value> = { value: Value; label: string }

type SegmentedControlProps<Value> = {
  label: string
  segments: Segment<Value>[]
  selectedValue: Value
  onSelect: (value: Value) => void
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  selectedValue,
  onSelect
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors()
  // Segments are equally wide, unless that would leave a label too little room.
  const flexBasis = useIsNarrow() ? 'auto' : 0
  return (
    <Row
      wrap
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surface }]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === selectedValue
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => onSelect(segment.value)}
            style={[styles.segment, { flexBasis }]}
          >
            <View
              style={[
                styles.indicator,
                {
                  backgroundColor: isSelected ? colors.primary : colors.surface
                }
              ]}
            >
              <Text
                variant="smallBold"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
              >
                {segment.label}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </Row>
  )
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.tile, padding: 2 },
  segment: { flexGrow: 1, padding: 2 },
  indicator: {
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    paddingHorizontal: spacing.xs
  }
})
