export type HapticFeedback = 'success' | 'warning' | 'impact'

export type Haptics = {
  playFeedback: (feedback: HapticFeedback) => void
}
