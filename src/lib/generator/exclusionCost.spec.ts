import {
  computeExclusionCostBits,
  findLengthCompensation
} from './exclusionCost'
import { createPresetSettings } from './presets'

test.each([false, true])(
  'gives the same cost with excludeAmbiguous %s',
  (excludeAmbiguous) => {
    expect(
      computeExclusionCostBits(createPresetSettings('pin', excludeAmbiguous))
    ).toBeCloseTo(1.93)
  }
)

test.each([
  ['pin', 6, 7],
  ['pin', 10, 12],
  ['pin', 11, 12],
  ['standard', 8, 9]
])(
  'compensates %s of length %i with length %i',
  (preset, length, expectedLength) => {
    const settings = { ...createPresetSettings(preset, true), length }

    expect(findLengthCompensation(settings)?.length).toBe(expectedLength)
  }
)

test.each([
  ['the option is off', createPresetSettings('pin', false)],
  [
    'at least 64 bits remain',
    { ...createPresetSettings('standard', true), length: 11 }
  ],
  [
    'the length is at its maximum',
    { ...createPresetSettings('pin', true), length: 12 }
  ],
  ['the length cannot be set', createPresetSettings('memorable', true)]
])('offers no compensation if %s', (_name, settings) => {
  expect(findLengthCompensation(settings)).toBeNull()
})
