import { useWindowDimensions } from 'react-native'

const NARROW_WIDTH = 375

/** True when a line holds less text than on a 375 dp screen at 100% size. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < NARROW_WIDTH
}
