import NativeClipboard from '@react-native-clipboard/clipboard'
import type { Clipboard } from '../services/clipboard'
import NativePasswordClipboard from './specs/NativePasswordClipboard'

export const systemClipboard: Clipboard = {
  copyText: async (text) => NativeClipboard.setString(text),
  copyPassword: (password) => NativePasswordClipboard.copyPassword(password)
}
