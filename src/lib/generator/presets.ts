export const PRESET_IDS = [
  'standard',
  'pin',
  'memorable',
  'wifi',
  'accountLogin'
] as const

export type PresetId = (typeof PRESET_IDS)[number]

export type GeneratorSettings = {
  preset: PresetId
  length: number
  symbols: boolean
  numbers: boolean
  mixedCase: boolean
  excludeAmbiguous: boolean
}

type Preset = { title: string; defaultLength: number; requiresPro: boolean }

export const PRESETS: Record<PresetId, Preset> = {
  standard: { title: 'Standard', defaultLength: 16, requiresPro: false },
  pin: { title: 'PIN', defaultLength: 6, requiresPro: false },
  // The words determine the length, so the setting has no effect.
  memorable: { title: 'Memorable', defaultLength: 16, requiresPro: true },
  wifi: { title: 'Wi-Fi', defaultLength: 20, requiresPro: true },
  accountLogin: { title: 'Account login', defaultLength: 14, requiresPro: true }
}

export function getLengthRange(preset: PresetId): { min: number; max: number } {
  return preset === 'pin' ? { min: 4, max: 12 } : { min: 8, max: 64 }
}

export function hasValidLength({ preset, length }: GeneratorSettings): boolean {
  const { min, max } = getLengthRange(preset)
  return Number.isInteger(length) && length >= min && length <= max
}

/** `excludeAmbiguous` is a parameter because no preset resets it. */
export function createPresetSettings(
  preset: PresetId,
  excludeAmbiguous: boolean
): GeneratorSettings {
  return {
    preset,
    length: PRESETS[preset].defaultLength,
    symbols: true,
    numbers: true,
    mixedCase: true,
    excludeAmbiguous
  }
}

export function isPresetLocked(preset: PresetId, isPro: boolean): boolean {
  return PRESETS[preset].requiresPro && !isPro
}

/** Falls back to Standard while the stored preset is locked. */
export function getAvailableSettings(
  settings: GeneratorSettings,
  isPro: boolean
): GeneratorSettings {
  return isPresetLocked(settings.preset, isPro)
    ? createPresetSettings('standard', settings.excludeAmbiguous)
    : settings
}
