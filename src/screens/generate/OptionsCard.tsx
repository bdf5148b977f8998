import type { ReactNode } from 'react'
import { ListCard } from '../../components/ui/ListCard'
import { SwitchRow } from '../../components/ui/SwitchRow'
import { WIFI_SYMBOLS } from '../../lib/generator/characterSets'
import {
  getLengthRange,
  type GeneratorSettings
} from '../../lib/generator/presets'
import { ExcludeAmbiguousOption } from './ExcludeAmbiguousOption'
import { LengthControl, PassphraseLength } from './LengthControl'

type OptionsCardProps = {
  settings: GeneratorSettings
  passwordLength: number
  onChange: (changes: Partial<GeneratorSettings>) => void
}

/** Shows only the controls that apply to the selected preset. */
export function OptionsCard({
  settings,
  passwordLength,
  onChange
}: OptionsCardProps): ReactNode {
  const { preset } = settings
  const hasClassToggles = preset !== 'memorable' && preset !== 'pin'
  const classToggles = [
    {
      key: 'symbols',
      label: 'Symbols',
      sample: preset === 'wifi' ? WIFI_SYMBOLS : '!@#'
    },
    { key: 'numbers', label: 'Numbers', sample: '234' },
    { key: 'mixedCase', label: 'Mixed case', sample: 'aA' }
  ] as const

  return (
    <ListCard>
      {preset === 'memorable' ? (
        <PassphraseLength length={passwordLength} />
      ) : (
        <LengthControl
          key={preset}
          length={settings.length}
          {...getLengthRange(preset)}
          onChange={(length) => onChange({ length })}
        />
      )}
      {hasClassToggles &&
        classToggles.map(({ key, label, sample }) => (
          <SwitchRow
            key={key}
            label={label}
            sample={sample}
            isOn={settings[key]}
            onChange={(isOn) => onChange({ [key]: isOn })}
          />
        ))}
      <ExcludeAmbiguousOption settings={settings} onChange={onChange} />
    </ListCard>
  )
}
