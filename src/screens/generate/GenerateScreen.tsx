import { useMemo, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { ScrollScreen } from '../../components/ui/Screen'
import { ScreenTitle } from '../../components/ui/ScreenTitle'
import {
  createPresetSettings,
  getAvailableSettings,
  type GeneratorSettings
} from '../../lib/generator/presets'
import { useAppContext } from '../../providers/AppContextProvider'
import { useIsPro } from '../../providers/useAccess'
import { OptionsCard } from './OptionsCard'
import { OutputCard } from './OutputCard'
import { PresetPicker } from './PresetPicker'
import { useGeneratedPassword } from './useGeneratedPassword'

export function GenerateScreen(): ReactNode {
  const { generatorSettings } = useAppContext().stores
  const isPro = useIsPro()
  const storedSettings = useStore(generatorSettings)
  const settings = useMemo(
    () => getAvailableSettings(storedSettings, isPro),
    [storedSettings, isPro]
  )
  const { password, entropyBits, regeneratePassword } =
    useGeneratedPassword(settings)

  function changeSettings(changes: Partial<GeneratorSettings>): void {
    void generatorSettings.saveChanges({ ...settings, ...changes })
  }

  return (
    <ScrollScreen>
      <ScreenTitle title="Generate" />
      <PresetPicker
        selectedPreset={settings.preset}
        onSelect={(preset) =>
          changeSettings(
            createPresetSettings(preset, settings.excludeAmbiguous)
          )
        }
      />
      <OutputCard
        password={password}
        entropyBits={entropyBits}
        onRegenerate={regeneratePassword}
      />
      <OptionsCard
        settings={settings}
        passwordLength={password.length}
        onChange={changeSettings}
      />
    </ScrollScreen>
  )
}
