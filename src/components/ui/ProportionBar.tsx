import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radii, type ColorName } from '../../theme/tokens'
import { useColors } from '../../theme/useColors'
import { Row } from './Layout'

type ProportionBarProps = { segments: { color: ColorName; value: number }[] }

/** A decorative bar that is divided in proportion to the segments' values. */
export function ProportionBar({ segments }: ProportionBarProps): ReactNode {
  const colors = useColors()
  return (
    <Row aria-hidden gap="xs">
      {segments
        .filter(({ value }) => value > 0)
        .map(({ color, value }) => (
          <View
            key={color}
            style={[
              styles.segment,
              { flex: value, backgroundColor: colors[color] }
            ]}
          />
        ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  segment: { height: 6, minWidth: 6, borderRadius: radii.pill }
})
