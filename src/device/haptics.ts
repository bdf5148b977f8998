import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback'
import type { HapticFeedback, Haptics } from '../services/haptics'

const NATIVE_TYPE_BY_FEEDBACK: Record<HapticFeedback, HapticFeedbackTypes> = {
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
  impact: HapticFeedbackTypes.impactLight
}

export const systemHaptics: Haptics = {
  playFeedback: (feedback) => trigger(NATIVE_TYPE_BY_FEEDBACK[feedback])
}
