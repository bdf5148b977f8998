import { seedPro, type Seed } from '../stand-ins/sampleRecords'
import type { Scenario } from './scenario'
import { pressControl } from './steps'

const openGenerate = pressControl('Generate')
const excludeAmbiguous = pressControl('Leave out look-alikes')

function seedLength(length: number): Seed {
  return ({ generatorSettings }) => generatorSettings.saveChanges({ length })
}

export const GENERATE_SCENARIOS: Scenario[] = [
  {
    id: 'generate-standard',
    expectedText: 'Would cost 1.7 bits',
    steps: [openGenerate]
  },
  {
    id: 'generate-unambiguous',
    expectedText: 'Costs 1.7 bits',
    steps: [openGenerate, excludeAmbiguous]
  },
  {
    id: 'generate-pin',
    expectedText: '19.9 bits',
    steps: [openGenerate, pressControl('PIN')]
  },
  {
    id: 'generate-pin-unambiguous',
    expectedText: 'Add 1 digit for 21 bits',
    steps: [openGenerate, pressControl('PIN'), excludeAmbiguous]
  },
  {
    id: 'generate-pin-compensated',
    expectedText: 'Added 1 digit',
    steps: [
      openGenerate,
      pressControl('PIN'),
      excludeAmbiguous,
      pressControl('Add 1 digit for 21 bits')
    ]
  },
  {
    id: 'generate-memorable',
    expectedText: 'Skips words',
    seeds: [seedPro()],
    steps: [openGenerate, pressControl('Memorable'), excludeAmbiguous]
  },
  {
    id: 'generate-wifi',
    expectedText: '!@$&',
    seeds: [seedPro()],
    steps: [openGenerate, pressControl('Wi-Fi')]
  },
  {
    id: 'generate-account-login',
    expectedText: '85.3 bits',
    seeds: [seedPro()],
    steps: [openGenerate, pressControl('Account login')]
  },
  {
    id: 'generate-length-64',
    expectedText: '392.3 bits',
    seeds: [seedLength(64)],
    steps: [openGenerate]
  },
  {
    id: 'generate-copied',
    expectedText: 'Password copied',
    steps: [openGenerate, pressControl('Copy')]
  },
  {
    id: 'generate-spelling',
    expectedText: 'For typing on another device',
    steps: [openGenerate, pressControl('Spell it out')]
  }
]
