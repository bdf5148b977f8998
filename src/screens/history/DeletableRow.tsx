import Trash from 'lucide-react-native/icons/trash'
import { useRef, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { Icon } from '../../components/ui/Icon'
import { Text } from '../../components/ui/Text'
import { Touchable } from '../../components/ui/Touchable'
import { durationsMs, radii, spacing } from '../../theme/tokens'
import { useColors } from '../../theme/useColors'

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }]

type DeletableRowProps = {
  label: string
  onPress: () => void
  onDelete: () => void
  children: ReactNode
}

/** A swipe reveals Delete. Screen readers get it as an action of the row. */
export function DeletableRow({
  label,
  onPress,
  onDelete,
  children
}: DeletableRowProps): ReactNode {
  const colors = useColors()
  const isSwiped = useRef(false)
  const rowHeight = useSharedValue(0)
  const collapseProgress = useSharedValue(0)
  const collapseStyle = useAnimatedStyle(() => ({
    opacity: 1 - collapseProgress.get(),
    marginBottom: -collapseProgress.get() * rowHeight.get()
  }))

  function collapseAndDelete(): void {
    collapseProgress.set(
      withTiming(1, { duration: durationsMs.short }, () =>
        scheduleOnRN(onDelete)
      )
    )
  }

  function renderDeleteButton(): ReactNode {
    return (
      <Touchable
        aria-hidden
        aria-label="Delete"
        tabIndex={-1}
        onPress={collapseAndDelete}
        style={[styles.deleteButton, { backgroundColor: colors.danger }]}
      >
        <Icon icon={Trash} color="onPrimary" />
        <Text
          variant="captionBold"
          color="onPrimary"
          maxFontSizeMultiplier={1.5}
        >
          Delete
        </Text>
      </Touchable>
    )
  }

  return (
    <Animated.View
      style={collapseStyle}
      onLayout={({ nativeEvent }) => rowHeight.set(nativeEvent.layout.height)}
    >
      <Swipeable
        overshootRight={false}
        renderRightActions={renderDeleteButton}
        onSwipeableOpenStartDrag={() => {
          isSwiped.current = true
        }}
        onSwipeableClose={() => {
          isSwiped.current = false
        }}
      >
        {/* Opaque, so that the button does not show through a pressed row. */}
        <View style={[styles.row, { backgroundColor: colors.background }]}>
          <Touchable
            aria-label={label}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => {
              if (nativeEvent.actionName === 'delete') onDelete()
            }}
            onPress={() => {
              if (!isSwiped.current) onPress()
            }}
          >
            {children}
          </Touchable>
        </View>
      </Swipeable>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  row: { borderRadius: radii.card },
  deleteButton: {
    width: 80,
    marginLeft: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card
  }
})
