import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'
import { MAX_SCORE } from '../lib/strength/strengthScore'
import { durationsMs, type ColorName } from '../theme/tokens'
import { useColors } from '../theme/useColors'
import { Column } from './ui/Layout'
import { Text } from './ui/Text'

const AnimatedPath = Animated.createAnimatedComponent(Path)

// Three quarters of a circle with radius 45 around (50, 50).
const ARC_PATH = 'M18.18 81.82A45 45 0 1 1 81.82 81.82'
const ARC_LENGTH = 0.75 * 2 * Math.PI * 45
const ARC_PROPS = {
  d: ARC_PATH,
  fill: 'none',
  strokeWidth: 9,
  strokeLinecap: 'round'
} as const

const GAUGE_SIZES = {
  small: { width: 44, scoreStyle: { fontSize: 14, letterSpacing: -0.3 } },
  large: { width: 92, scoreStyle: { fontSize: 32, letterSpacing: -1 } }
}

type StrengthGaugeProps = {
  score: number
  color: ColorName
  size: keyof typeof GAUGE_SIZES
}

export function StrengthGauge({
  score,
  color,
  size
}: StrengthGaugeProps): ReactNode {
  const colors = useColors()
  const { width, scoreStyle } = GAUGE_SIZES[size]
  const unfilledLength = ARC_LENGTH * (1 - score / MAX_SCORE)
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(unfilledLength, { duration: durationsMs.long })
  }))

  return (
    <Column
      accessible
      role="img"
      aria-label={`Strength ${score} out of ${MAX_SCORE}`}
      align="center"
      justify="center"
      style={{ width, height: width }}
    >
      <Svg
        width={width}
        height={width}
        viewBox="0 0 100 100"
        style={StyleSheet.absoluteFill}
      >
        <Path {...ARC_PROPS} stroke={colors.border} />
        <AnimatedPath
          {...ARC_PROPS}
          stroke={colors[color]}
          strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
          animatedProps={animatedProps}
        />
      </Svg>
      <Text variant="title" maxFontSizeMultiplier={1} style={scoreStyle}>
        {score}
      </Text>
    </Column>
  )
}
