import type { ReactNode } from 'react'
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps
} from 'react-native'
import { MAX_FONT_SCALE, typography, type ColorName } from '../../theme/tokens'
import { useColors } from '../../theme/useColors'

type TextVariant = keyof typeof typography

type TextProps = NativeTextProps & {
  variant?: TextVariant
  color?: ColorName
  align?: 'center'
}

// Display sizes grow less than body text, as they do in both systems, so that
// one long word still fits a 320 dp screen.
const FONT_SCALE_LIMITS: Partial<Record<TextVariant, number>> = {
  title: 1.2,
  heading: 1.6
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors()
  return (
    <NativeText
      maxFontSizeMultiplier={FONT_SCALE_LIMITS[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        styles.wrapping,
        { color: colors[color], textAlign: align },
        style
      ]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({ wrapping: { flexShrink: 1, minWidth: 0 } })
