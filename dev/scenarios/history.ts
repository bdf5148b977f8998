import { getFingerprint } from '../../src/lib/range/passwordHash'
import {
  createSampleEntry,
  seedHistory,
  seedPro
} from '../stand-ins/sampleRecords'
import { simulateFailure, type Scenario } from './scenario'
import { pressControl, submitText, swipeLeft } from './steps'

const SAFE_FINGERPRINT = getFingerprint(createSampleEntry(1).hashHex)
const seeds = [seedHistory(6)]
const openHistory = pressControl('History')

export const ENTRY_DETAIL_STEPS = [openHistory, pressControl('5BAA61E4')]

const RECHECK_STEPS = [...ENTRY_DETAIL_STEPS, pressControl('Recheck')]
const submitSamePassword = submitText('recheck-field', 'password')

export const HISTORY_SCENARIOS: Scenario[] = [
  { id: 'history-empty', expectedText: 'No checks yet', steps: [openHistory] },
  {
    id: 'history-free',
    expectedText: '3 need changing',
    seeds,
    steps: [openHistory]
  },
  {
    id: 'history-hidden-entries',
    expectedText: 'See 3 more checks with Pro',
    seeds: [seedHistory(23)],
    steps: [openHistory, pressControl('Compromised')]
  },
  {
    id: 'history-pro',
    expectedText: '3 need changing',
    seeds: [...seeds, seedPro()],
    steps: [openHistory]
  },
  {
    id: 'history-no-match',
    expectedText: 'No safe results',
    seeds: [seedHistory(1)],
    steps: [openHistory, pressControl('Safe')]
  },
  {
    id: 'history-swiped',
    expectedText: 'Delete',
    seeds,
    steps: [openHistory, swipeLeft('5BAA61E4')]
  },
  {
    id: 'history-clear-all',
    expectedText: 'Clear all history?',
    seeds,
    steps: [openHistory, pressControl('Clear all')]
  },
  {
    id: 'history-deleted',
    expectedText: 'Undo',
    seeds,
    steps: [...ENTRY_DETAIL_STEPS, pressControl('Delete entry')]
  },
  {
    id: 'entry-safe',
    expectedText: 'See with Pro',
    seeds,
    steps: [openHistory, pressControl(SAFE_FINGERPRINT)]
  },
  {
    id: 'entry-compromised',
    expectedText: '3,861,493 breaches',
    seeds: [...seeds, seedPro()],
    steps: ENTRY_DETAIL_STEPS
  },
  {
    id: 'entry-offline',
    expectedText: 'Check details',
    isOffline: true,
    seeds,
    steps: ENTRY_DETAIL_STEPS
  },
  {
    id: 'entry-recheck',
    expectedText: 'Check again',
    seeds,
    steps: RECHECK_STEPS
  },
  {
    id: 'entry-recheck-mismatch',
    expectedText: 'a different password',
    seeds,
    steps: [...RECHECK_STEPS, submitText('recheck-field', 'Password')]
  },
  {
    id: 'entry-recheck-error',
    expectedText: "Couldn't check, try again",
    createResponse: simulateFailure,
    seeds,
    steps: [...RECHECK_STEPS, submitSamePassword]
  },
  {
    id: 'entry-recheck-result',
    expectedText: 'What left your phone',
    seeds,
    steps: [...RECHECK_STEPS, submitSamePassword]
  }
]
