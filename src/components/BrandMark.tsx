import type { ReactNode } from 'react'
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg'
import { darkColors } from '../theme/tokens'

/** Draws assets/brand/mark.svg, which has the same colors in both themes. */
export function BrandMark({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 120 120">
      <Defs>
        <LinearGradient id="beamGradient" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={darkColors.primary} stopOpacity={0.6} />
          <Stop offset="1" stopColor={darkColors.primary} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width={120} height={120} rx={28} fill={darkColors.background} />
      <Path fill="url(#beamGradient)" d="M50.5 69H69.5L86 112H34Z" />
      <Path
        fill="none"
        stroke={darkColors.primary}
        strokeWidth={7}
        strokeLinejoin="round"
        d="M60 20C68 26 78 30 89 31C91.3 31.2 93 33 93 35.3V58C93 78 80 93 60 100C40 93 27 78 27 58V35.3C27 33 28.7 31.2 31 31C42 30 52 26 60 20Z"
      />
      <Path
        fill={darkColors.text}
        d="M55.5 56A9.5 9.5 0 1 1 64.5 56L69.5 69H50.5Z"
      />
    </Svg>
  )
}
