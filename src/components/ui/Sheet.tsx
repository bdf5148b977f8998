import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import type { ReactNode } from 'react'
import { Modal, Pressable, StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { BACKDROP_COLOR, sizes, spacing } from '../../theme/tokens'
import { useColors } from '../../theme/useColors'
import { useIsLargeText } from '../../theme/useIsLargeText'
import { Column } from './Layout'
import { SheetBackground, SheetHandle } from './SheetParts'

export type SheetControls = { isOpen: boolean; onClose: () => void }

type SheetProps = SheetControls & {
  label: string
  children: ReactNode
  /** Stays visible while the content scrolls, except with large text. */
  footer: ReactNode
}

/** The Modal confines screen readers and handles Android's back button. */
export function Sheet({
  isOpen,
  onClose,
  label,
  children,
  footer
}: SheetProps): ReactNode {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const isLargeText = useIsLargeText()
  const footerView = (
    <Column gap="sm" style={styles.footer}>
      {footer}
    </Column>
  )

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={isOpen}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        style={styles.backdrop}
        onAccessibilityEscape={onClose}
      >
        <View style={styles.sheetArea}>
          <Pressable
            role="button"
            aria-label="Close"
            onPress={onClose}
            style={styles.closeArea}
          />
          <BottomSheet
            enablePanDownToClose
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            topInset={insets.top + spacing.xxl}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            onClose={onClose}
          >
            <BottomSheetScrollView tabIndex={0}>
              <Column gap="md" style={styles.content}>
                {children}
              </Column>
              {isLargeText && footerView}
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
        <View
          style={{
            backgroundColor: colors.surface,
            paddingBottom: insets.bottom
          }}
        >
          {!isLargeText && footerView}
        </View>
      </GestureHandlerRootView>
    </Modal>
  )
}

const centeredColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: spacing.xl
} as const

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: BACKDROP_COLOR },
  sheetArea: { flex: 1 },
  closeArea: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  content: { ...centeredColumn, paddingVertical: spacing.sm },
  footer: { ...centeredColumn, paddingVertical: spacing.md }
})
