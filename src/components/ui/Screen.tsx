import type { ReactNode } from 'react'
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  type ScrollViewProps
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { sizes, spacing } from '../../theme/tokens'

type ScreenProps = { children: ReactNode }

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    gap: spacing.md
  }
})

/** The props of the scroll view or list that fills a `Screen`. */
export const screenScrollProps = {
  contentContainerStyle: styles.content,
  keyboardShouldPersistTaps: 'handled'
} satisfies ScrollViewProps

/** Keeps its content clear of the status bar and the keyboard. */
export function Screen({ children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets()
  return (
    // An edge-to-edge Android window is not resized, so it needs padding too.
    <KeyboardAvoidingView
      behavior="padding"
      style={{
        flex: 1,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right
      }}
    >
      {children}
    </KeyboardAvoidingView>
  )
}

export function ScrollScreen({ children }: ScreenProps): ReactNode {
  return (
    <Screen>
      <ScrollView {...screenScrollProps}>{children}</ScrollView>
    </Screen>
  )
}
