import { seedPro, seedUsage } from '../stand-ins/sampleRecords'
import { simulateFailure, simulateStall, type Scenario } from './scenario'
import { enterText, pressControl, submitText } from './steps'

const FIELD_ID = 'password-field'
const STRONG_PASSWORD = 'k7#Vq2mX@9tRw!4e'
const submitCommonPassword = submitText(FIELD_ID, 'password')

export const PASSWORD_SCENARIOS: Scenario[] = [
  { id: 'password-empty', expectedText: 'Has your password leaked?' },
  {
    id: 'password-weak',
    expectedText: 'Weak',
    steps: [enterText(FIELD_ID, 'aaaa1234')]
  },
  {
    id: 'password-fair',
    expectedText: 'Fair',
    steps: [enterText(FIELD_ID, 'Tokrvun1234')]
  },
  {
    id: 'password-strong',
    expectedText: 'Add a symbol',
    steps: [enterText(FIELD_ID, 'Tokrvun8x52q')]
  },
  {
    id: 'password-very-strong',
    expectedText: 'Very strong',
    steps: [enterText(FIELD_ID, STRONG_PASSWORD)]
  },
  {
    id: 'password-revealed',
    expectedText: 'ends with a space',
    steps: [enterText(FIELD_ID, 'Summer2024! '), pressControl('Show password')]
  },
  {
    id: 'password-too-long',
    expectedText: 'The limit is 1,024',
    steps: [enterText(FIELD_ID, 'x'.repeat(1025))]
  },
  {
    id: 'password-checking',
    expectedText: 'Checking…',
    createResponse: simulateStall,
    steps: [submitCommonPassword]
  },
  {
    id: 'password-compromised',
    expectedText: 'Found in 3,861,493 breaches',
    steps: [submitCommonPassword]
  },
  {
    id: 'password-not-found',
    expectedText: 'Not found',
    steps: [submitText(FIELD_ID, STRONG_PASSWORD)]
  },
  {
    id: 'password-error',
    expectedText: "Couldn't check, try again",
    createResponse: simulateFailure,
    steps: [submitCommonPassword]
  },
  {
    id: 'password-save-failed',
    expectedText: 'Couldn’t save',
    storage: { writeValue: simulateFailure },
    steps: [submitCommonPassword]
  },
  {
    id: 'password-offline',
    expectedText: 'Offline',
    isOffline: true,
    steps: [enterText(FIELD_ID, STRONG_PASSWORD)]
  },
  {
    id: 'password-limit',
    expectedText: '0 of 5 checks left today',
    seeds: [seedUsage(5)]
  },
  { id: 'password-pro', expectedText: 'Unlimited checks', seeds: [seedPro()] }
]
