import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Icon } from '../../components/ui/Icon'
import { Row } from '../../components/ui/Layout'
import { Text } from '../../components/ui/Text'
import { Touchable } from '../../components/ui/Touchable'
import {
  isPresetLocked,
  PRESET_IDS,
  PRESETS,
  type PresetId
} from '../../lib/generator/presets'
import { useAppContext } from '../../providers/AppContextProvider'
import { useIsPro } from '../../providers/useAccess'
import { getTintColor, radii, sizes, spacing } from '../../theme/tokens'
import { useColors } from '../../theme/useColors'

type PresetPickerProps = {
  selectedPreset: PresetId
  onSelect: (preset: PresetId) => void
}

export function PresetPicker({
  selectedPreset,
  onSelect
}: PresetPickerProps): ReactNode {
  const { upgradeSheet } = useAppContext().stores
  const colors = useColors()
  const isPro = useIsPro()
  const selectedStyle = {
    borderColor: colors.primary,
    backgroundColor: getTintColor(colors.primary)
  }

  return (
    <Row wrap gap="sm" role="radiogroup" aria-label="Preset">
      {PRESET_IDS.map((preset) => {
        const { title } = PRESETS[preset]
        const isLocked = isPresetLocked(preset, isPro)
        const isSelected = preset === selectedPreset
        return (
          <Touchable
            key={preset}
            role="radio"
            aria-label={isLocked ? `${title}, locked` : title}
            aria-checked={isSelected}
            onPress={() =>
              isLocked ? upgradeSheet.openSheet('preset') : onSelect(preset)
            }
            style={[
              styles.option,
              { borderColor: colors.border },
              isSelected && selectedStyle
            ]}
          >
            {isLocked && <Icon icon={Lock} size={14} />}
            <Text
              variant="smallMedium"
              color={isSelected ? 'primary' : 'textSecondary'}
            >
              {title}
            </Text>
          </Touchable>
        )
      })}
    </Row>
  )
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    flexGrow: 1,
    minWidth: '24%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.tile
  }
})
