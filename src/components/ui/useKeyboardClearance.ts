import { useIsFocused } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import { Keyboard, TextInput, type ScrollView } from 'react-native'
import { sizes, spacing } from '../../theme/tokens'

const BUTTON_CLEARANCE = sizes.control + 2 * spacing.md

/**
 * Scrolls the focused field and the button under it above the keyboard. The
 * system does that for the field alone.
 */
export function useKeyboardClearance(
  getScrollView: () => ScrollView | null | undefined
): void {
  const isFocused = useIsFocused()

  const revealButton = useEffectEvent(() => {
    const scrollView = getScrollView()
    const field = TextInput.State.currentlyFocusedInput()
    if (!scrollView || !field) return

    scrollView.getNativeScrollRef()?.measureInWindow((_x, scrollViewTop) => {
      scrollView.scrollResponderScrollNativeHandleToKeyboard(
        field,
        scrollViewTop + BUTTON_CLEARANCE,
        true
      )
    })
  })

  useEffect(() => {
    if (!isFocused) return undefined
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealButton()
    )
    return () => subscription.remove()
  }, [isFocused])
}
