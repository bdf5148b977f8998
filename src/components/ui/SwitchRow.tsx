import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { durationsMs, radii, spacing } from '../../theme/tokens'
import { useColors } from '../../theme/useColors'
import { Row } from './Layout'
import { Text } from './Text'
import { Touchable } from './Touchable'

const TRACK_WIDTH = 48
const TRACK_PADDING = 3
const THUMB_SIZE = 22
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING

type SwitchRowProps = {
  label: string
  /** Example characters, shown beside the label. */
  sample?: string
  description?: string
  descriptionColor?: 'textSecondary' | 'warning'
  isOn: boolean
  onChange: (isOn: boolean) => void
}

/** The whole row is the touch target of its switch. */
export function SwitchRow({
  label,
  sample,
  description,
  descriptionColor = 'textSecondary',
  isOn,
  onChange
}: SwitchRowProps): ReactNode {
  const colors = useColors()
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: durationsMs.short
        })
      }
    ]
  }))

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Row gap="md">
        <Row fill wrap style={styles.labels}>
          <Text variant="bodyMedium">{label}</Text>
          {sample !== undefined && (
            <Text variant="mono" color="textSecondary" style={styles.sample}>
              {sample}
            </Text>
          )}
        </Row>
        <View
          style={[
            styles.track,
            { backgroundColor: isOn ? colors.primary : colors.border }
          ]}
        >
          <Animated.View
            style={[
              styles.thumb,
              {
                backgroundColor: isOn ? colors.onPrimary : colors.textSecondary
              },
              thumbPosition
            ]}
          />
        </View>
      </Row>
      {description !== undefined && (
        <Text variant="small" color={descriptionColor}>
          {description}
        </Text>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  labels: { columnGap: spacing.md },
  sample: { fontSize: 14 },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.pill
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill }
})
