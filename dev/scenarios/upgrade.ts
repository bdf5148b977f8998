import {
  seedHistory,
  seedPro,
  seedUsage,
  seedWaitlistSignup
} from '../stand-ins/sampleRecords'
import { EMAIL_CHECK_STEPS } from './email'
import { ENTRY_DETAIL_STEPS } from './history'
import { simulateFailure, simulateStall, type Scenario } from './scenario'
import { WIDGET_GUIDE_STEPS } from './settings'
import { pressControl } from './steps'

const OFFER_STEPS = [
  pressControl('Settings'),
  pressControl('Get Leaklight Pro')
]
const BUY_STEPS = [...OFFER_STEPS, pressControl('Buy for $4.99')]
const MONITOR_STEPS = [
  ...EMAIL_CHECK_STEPS,
  pressControl('Monitor this address')
]

export const UPGRADE_SCENARIOS: Scenario[] = [
  {
    id: 'upgrade-loading',
    expectedText: 'Loading price…',
    billing: { getProduct: simulateStall },
    steps: OFFER_STEPS
  },
  { id: 'upgrade-from-settings', expectedText: 'Pay once', steps: OFFER_STEPS },
  {
    id: 'upgrade-from-limit',
    expectedText: 'free checks are used up',
    seeds: [seedUsage(5)],
    steps: [pressControl('Get unlimited checks')]
  },
  {
    id: 'upgrade-from-preset',
    expectedText: 'That preset is part of Pro',
    steps: [pressControl('Generate'), pressControl('Memorable')]
  },
  {
    id: 'upgrade-from-history',
    expectedText: 'Your full history is part of Pro',
    seeds: [seedHistory(21)],
    steps: [pressControl('History'), pressControl('See 1 more check with Pro')]
  },
  {
    id: 'upgrade-from-score',
    expectedText: 'Scores in your history',
    seeds: [seedHistory(1)],
    steps: [...ENTRY_DETAIL_STEPS, pressControl('Strength')]
  },
  {
    id: 'upgrade-from-widgets',
    expectedText: 'Widgets are part of Pro',
    steps: [...WIDGET_GUIDE_STEPS, pressControl('Unlock widgets')]
  },
  {
    id: 'upgrade-waitlist',
    expectedText: 'Notify me at launch',
    steps: MONITOR_STEPS
  },
  {
    id: 'upgrade-waitlist-joined',
    expectedText: 'You’re on the list',
    steps: [...MONITOR_STEPS, pressControl('Notify me at launch')]
  },
  {
    id: 'upgrade-waitlist-notice',
    expectedText: 'Email monitoring is ready',
    seeds: [seedPro(), seedWaitlistSignup()]
  },
  {
    id: 'upgrade-buying',
    expectedText: 'Buying…',
    billing: { buy: simulateStall },
    steps: BUY_STEPS
  },
  {
    id: 'upgrade-pending',
    expectedText: 'Your purchase is pending',
    billing: { buy: async () => ({ status: 'pending' }) },
    steps: BUY_STEPS
  },
  {
    id: 'upgrade-unverified',
    expectedText: 'couldn’t confirm your purchase',
    createResponse: simulateFailure,
    steps: BUY_STEPS
  },
  {
    id: 'upgrade-store-unavailable',
    expectedText: 'The store isn’t available',
    billing: { getProduct: simulateFailure },
    steps: OFFER_STEPS
  },
  {
    id: 'upgrade-nothing-to-restore',
    expectedText: 'Nothing to restore',
    steps: [...OFFER_STEPS, pressControl('Restore purchase')]
  },
  { id: 'upgrade-already-pro', expectedText: 'You have Pro', steps: BUY_STEPS }
]
