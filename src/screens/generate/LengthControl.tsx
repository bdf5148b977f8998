import Slider from '@react-native-community/slider'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { IconButton } from '../../components/ui/IconButton'
import { AdaptiveRow, Column, Row } from '../../components/ui/Layout'
import { Text } from '../../components/ui/Text'
import { sizes } from '../../theme/tokens'
import { useColors } from '../../theme/useColors'

type LengthControlProps = {
  length: number
  min: number
  max: number
  onChange: (length: number) => void
}

export function LengthControl({
  length,
  min,
  max,
  onChange
}: LengthControlProps): ReactNode {
  const colors = useColors()

  function changeLength(value: number): void {
    // The native slider repeats its value while the thumb is within one step.
    if (value !== length) onChange(value)
  }

  return (
    <LengthRow length={length}>
      <Row fill gap="xs">
        <IconButton
          variant="tinted"
          icon={Minus}
          label="Shorter"
          isDisabled={length <= min}
          onPress={() => onChange(length - 1)}
        />
        <Slider
          testID="length-slider"
          aria-label="Length"
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={length}
          tapToSeek
          step={1}
          minimumValue={min}
          maximumValue={max}
          value={length}
          onValueChange={(value) => changeLength(Math.round(value))}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <IconButton
          variant="tinted"
          icon={Plus}
          label="Longer"
          isDisabled={length >= max}
          onPress={() => onChange(length + 1)}
        />
      </Row>
    </LengthRow>
  )
}

export function PassphraseLength({ length }: { length: number }): ReactNode {
  return (
    <LengthRow length={length}>
      <Text variant="small" color="textSecondary">
        Four random words and a digit. The words set the length.
      </Text>
    </LengthRow>
  )
}

function LengthRow({
  length,
  children
}: {
  length: number
  children: ReactNode
}): ReactNode {
  return (
    <AdaptiveRow gap="lg" style={styles.row}>
      <Column accessible>
        <Text variant="caption" color="textSecondary">
          Length
        </Text>
        <Text variant="heading">{length}</Text>
      </Column>
      {children}
    </AdaptiveRow>
  )
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  slider: { flex: 1, height: sizes.touchTarget }
})
