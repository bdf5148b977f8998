import CircleCheck from 'lucide-react-native/icons/circle-check'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useEffect, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { ToastMessage } from '../../stores/transient/toastStore'
import { radii, sizes, spacing } from '../../theme/tokens'
import { useColors } from '../../theme/useColors'
import { FadeInView } from './FadeInView'
import { Icon } from './Icon'
import { Row } from './Layout'
import { Text } from './Text'
import { Touchable } from './Touchable'
import { useAnnouncement } from './useAnnouncement'

const DISPLAY_DURATION_MS = 4_000
const TAB_BAR_CLEARANCE = 80
const MAX_TOAST_FONT_SCALE = 1.35

type ToastProps = { message: ToastMessage; onHide: () => void }

export function Toast({ message, onHide }: ToastProps): ReactNode {
  const colors = useColors()
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_CLEARANCE
  const { text, variant, action } = message
  useAnnouncement(text)

  useEffect(() => {
    const timer = setTimeout(
      onHide,
      message.action ? 2 * DISPLAY_DURATION_MS : DISPLAY_DURATION_MS
    )
    return () => clearTimeout(timer)
  }, [message, onHide])

  function runAction(): void {
    onHide()
    action?.onPress()
  }

  return (
    <FadeInView style={[styles.container, { bottom }]}>
      <Row gap="sm" style={[styles.toast, { backgroundColor: colors.text }]}>
        <Icon
          icon={variant === 'success' ? CircleCheck : TriangleAlert}
          color="background"
        />
        <Text
          variant="smallMedium"
          color="background"
          maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}
          style={styles.text}
        >
          {text}
        </Text>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={runAction}
            style={styles.action}
          >
            <Text
              variant="smallBold"
              color="background"
              maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}
              style={styles.actionLabel}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </FadeInView>
  )
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    alignItems: 'center',
    pointerEvents: 'box-none'
  },
  toast: {
    maxWidth: '100%',
    borderRadius: radii.control,
    paddingHorizontal: spacing.lg
  },
  text: { paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.lg
  },
  actionLabel: { textDecorationLine: 'underline' }
})
