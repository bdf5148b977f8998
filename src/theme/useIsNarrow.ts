import { useWindowDimensions } from 'react-native'

const NARROW_WIDTH = 360

/** True when a line holds less text than on a 360 dp screen at 100% size. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < NARROW_WIDTH
}
