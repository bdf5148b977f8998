import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Chip } from '../../components/ui/Chip'
import { Column, Row } from '../../components/ui/Layout'
import { SwitchRow } from '../../components/ui/SwitchRow'
import { Text } from '../../components/ui/Text'
import { AMBIGUOUS_CHARACTERS } from '../../lib/generator/characterSets'
import { computeExclusionCostBits } from '../../lib/generator/exclusionCost'
import type { GeneratorSettings, PresetId } from '../../lib/generator/presets'
import { spellPassword } from '../../lib/generator/spelling'
import { formatQuantity } from '../../lib/numbers'
import { spacing } from '../../theme/tokens'
import { LengthCompensationOffer } from './LengthCompensationOffer'

const PRESET_EFFECTS: Partial<Record<PresetId, string>> = {
  pin: 'Uses only 2 to 9.',
  memorable: 'Skips words with these.'
}

type ExcludeAmbiguousOptionProps = {
  settings: GeneratorSettings
  onChange: (changes: Partial<GeneratorSettings>) => void
}

export function ExcludeAmbiguousOption({
  settings,
  onChange
}: ExcludeAmbiguousOptionProps): ReactNode {
  const isOn = settings.excludeAmbiguous
  const presetEffect = isOn ? PRESET_EFFECTS[settings.preset] : undefined
  const cost = formatQuantity(computeExclusionCostBits(settings), 'bit')

  return (
    <Column style={styles.option}>
      <SwitchRow
        label="Leave out look-alikes"
        isOn={isOn}
        onChange={(excludeAmbiguous) => onChange({ excludeAmbiguous })}
      />
      <Column gap="md">
        <Row wrap gap="md">
          <Row
            accessible
            role="group"
            aria-label={`Look-alikes: ${spellPassword(AMBIGUOUS_CHARACTERS)}`}
            gap="xs"
          >
            {Array.from(AMBIGUOUS_CHARACTERS, (character) => (
              <Chip key={character} variant="mono" label={character} />
            ))}
          </Row>
          <Column accessible fill>
            <Text variant="caption" color="textSecondary">
              {presetEffect ?? 'Easier to read and type.'}
            </Text>
            <Text variant="caption" color="textSecondary">
              {isOn ? `Costs ${cost}.` : `Would cost ${cost}.`}
            </Text>
          </Column>
        </Row>
        {isOn && (
          <LengthCompensationOffer
            settings={settings}
            onAccept={(length) => onChange({ length })}
          />
        )}
      </Column>
    </Column>
  )
}

const styles = StyleSheet.create({ option: { paddingBottom: spacing.md } })
