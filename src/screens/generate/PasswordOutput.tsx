import { useState, type ReactNode } from 'react'
import {
  Text as NativeText,
  useWindowDimensions,
  type LayoutChangeEvent
} from 'react-native'
import { Column } from '../../components/ui/Layout'
import { Text } from '../../components/ui/Text'
import { spellPassword } from '../../lib/generator/spelling'
import { MAX_FONT_SCALE } from '../../theme/tokens'
import { useColors } from '../../theme/useColors'
import { getCharacterColor } from './characterColors'
import { computeOutputLayout } from './outputLayout'

const OUTPUT_HEIGHT = 76
const MAX_FONT_SIZE = 26
/** The width on a 320 dp screen, used until the first layout. */
const MIN_OUTPUT_WIDTH = 214

export function PasswordOutput({ password }: { password: string }): ReactNode {
  const colors = useColors()
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE)
  const [width, setWidth] = useState(MIN_OUTPUT_WIDTH)
  const height = OUTPUT_HEIGHT * fontScale
  const { lines, fontSize, lineHeight } = computeOutputLayout(password, {
    width,
    height,
    maxFontSize: MAX_FONT_SIZE * fontScale
  })

  function updateWidth({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden tab reports a width of 0.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width)
  }

  return (
    <Column
      testID="generated-password"
      accessible
      role="group"
      aria-label={`Generated password: ${spellPassword(password)}`}
      justify="center"
      onLayout={updateWidth}
      style={{ flex: 1, height }}
    >
      {lines.map((line, lineIndex) => (
        <Text
          key={lineIndex}
          variant="mono"
          allowFontScaling={false}
          style={{ fontSize, lineHeight }}
        >
          {Array.from(line, (character, index) => (
            <NativeText
              key={index}
              style={{ color: colors[getCharacterColor(character)] }}
            >
              {character}
            </NativeText>
          ))}
        </Text>
      ))}
    </Column>
  )
}
