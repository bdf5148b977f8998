import { renderHook } from '@testing-library/react-native'
import { DeviceEventEmitter, TextInput } from 'react-native'
import { useKeyboardClearance } from './useKeyboardClearance'

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }))

test('leaves room for a button between the field and the keyboard', () => {
  const field = {}
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field)
  const scrollToKeyboard = jest.fn()
  renderHook(() =>
    useKeyboardClearance(() => ({
      getNativeScrollRef: () => ({
        measureInWindow: (callback) => callback(0, 20)
      }),
      scrollResponderScrollNativeHandleToKeyboard: scrollToKeyboard
    }))
  )

  DeviceEventEmitter.emit('keyboardDidShow', {})

  // The 20 dp above the scroll view, the 54 dp button and its two 12 dp gaps.
  expect(scrollToKeyboard).toHaveBeenCalledWith(field, 98, true)
})
