import { computeEntropyBits } from './entropy'
import { createPasswordPolicy } from './passwordPolicy'
import { getLengthRange, type GeneratorSettings } from './presets'

const SUFFICIENT_ENTROPY_BITS = 64

type LengthCompensation = { length: number; entropyBits: number }

function computeBitsWith(
  settings: GeneratorSettings,
  overrides: Partial<GeneratorSettings>
): number {
  return computeEntropyBits(createPasswordPolicy({ ...settings, ...overrides }))
}

/** The entropy that `excludeAmbiguous` removes, whether it is on or off. */
export function computeExclusionCostBits(settings: GeneratorSettings): number {
  return (
    computeBitsWith(settings, { excludeAmbiguous: false }) -
    computeBitsWith(settings, { excludeAmbiguous: true })
  )
}

/**
 * Returns the shortest length that restores the entropy lost to
 * `excludeAmbiguous`, up to the preset's maximum. Returns null if nothing is
 * lost, the entropy is still sufficient or the length cannot grow.
 */
export function findLengthCompensation(
  settings: GeneratorSettings
): LengthCompensation | null {
  if (settings.preset === 'memorable') return null

  let { length } = settings
  let entropyBits = computeBitsWith(settings, { length })
  if (entropyBits >= SUFFICIENT_ENTROPY_BITS) return null

  const targetBits = computeBitsWith(settings, { excludeAmbiguous: false })
  const maxLength = getLengthRange(settings.preset).max
  while (entropyBits < targetBits && length < maxLength) {
    length++
    entropyBits = computeBitsWith(settings, { length })
  }
  return length > settings.length ? { length, entropyBits } : null
}
