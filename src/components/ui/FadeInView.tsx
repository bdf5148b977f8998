import { useEffect, type ReactNode } from 'react'
import type { ViewProps } from 'react-native'
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated'
import { durationsMs } from '../../theme/tokens'

/** Like every `withTiming` animation, it is instant with Reduce Motion. */
export function FadeInView({ style, ...props }: ViewProps): ReactNode {
  const opacity = useSharedValue(0)
  useEffect(() => {
    opacity.set(withTiming(1, { duration: durationsMs.short }))
  }, [opacity])
  return <Animated.View style={[style, { opacity }]} {...props} />
}
