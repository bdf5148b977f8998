import * as z from 'zod'
import {
  createPresetSettings,
  hasValidLength,
  PRESET_IDS,
  type GeneratorSettings
} from '../lib/generator/presets'
import { createValueStore, type ValueStore } from './persistence/valueStore'
import type { EnqueueWrite } from './persistence/writeQueue'

const generatorSettingsSchema = z
  .object({
    preset: z.enum(PRESET_IDS),
    length: z.int(),
    symbols: z.boolean(),
    numbers: z.boolean(),
    mixedCase: z.boolean(),
    excludeAmbiguous: z.boolean()
  })
  .refine(hasValidLength)

export function createGeneratorSettingsStore(
  enqueueWrite: EnqueueWrite
): ValueStore<GeneratorSettings> {
  return createValueStore(enqueueWrite, {
    key: 'generatorSettings',
    schema: generatorSettingsSchema,
    defaultValue: createPresetSettings('standard', false)
  })
}
