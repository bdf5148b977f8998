import { useWindowDimensions } from 'react-native'

const LARGE_TEXT_FONT_SCALE = 1.3

/** True when side-by-side content must stack to fit the system text size. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT_FONT_SCALE
}
