import { seedMonitoredEmail, seedPro } from '../stand-ins/sampleRecords'
import { simulateFailure, simulateStall, type Scenario } from './scenario'
import { pressControl, submitText } from './steps'

const selectEmailMode = pressControl('Email')

export const EMAIL_CHECK_STEPS = [
  selectEmailMode,
  submitText('email-field', 'name@example.com')
]

export const EMAIL_SCENARIOS: Scenario[] = [
  {
    id: 'email-empty',
    expectedText: 'See where it leaked',
    steps: [selectEmailMode]
  },
  {
    id: 'email-invalid',
    expectedText: 'Enter one full address',
    steps: [selectEmailMode, submitText('email-field', 'name@example')]
  },
  {
    id: 'email-loading',
    expectedText: 'Checking…',
    createResponse: simulateStall,
    steps: EMAIL_CHECK_STEPS
  },
  {
    id: 'email-breaches',
    expectedText: 'Found in 2 breaches',
    steps: EMAIL_CHECK_STEPS
  },
  {
    id: 'email-none-found',
    expectedText: 'None found',
    createResponse: async () => Response.json([]),
    steps: EMAIL_CHECK_STEPS
  },
  {
    id: 'email-error',
    expectedText: "Couldn't check, try again",
    createResponse: simulateFailure,
    steps: EMAIL_CHECK_STEPS
  },
  {
    id: 'email-offline',
    expectedText: 'Offline',
    isOffline: true,
    steps: EMAIL_CHECK_STEPS
  },
  {
    id: 'email-monitored',
    expectedText: 'Monitoring',
    seeds: [
      seedPro(),
      seedMonitoredEmail({ unseenBreachNames: ['SampleCloud'] })
    ],
    steps: EMAIL_CHECK_STEPS
  },
  {
    id: 'email-coming-soon',
    expectedText: 'Got it',
    steps: [selectEmailMode, pressControl('Deep Scan')]
  }
]
