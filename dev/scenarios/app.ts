import { seedMonitoredEmail, seedPro } from '../stand-ins/sampleRecords'
import { simulateFailure, simulateStall, type Scenario } from './scenario'

export const APP_SCENARIOS: Scenario[] = [
  {
    id: 'app-launch',
    expectedText: 'Sample data',
    storage: { readAllValues: simulateStall }
  },
  {
    id: 'app-error',
    expectedText: 'Restart Leaklight',
    storage: { readAllValues: simulateFailure }
  },
  {
    // The overdue refresh runs at launch and finds a second breach.
    id: 'app-breach-alert',
    expectedText: 'New breach: Sample Cloud',
    seeds: [
      seedPro(),
      seedMonitoredEmail({
        knownBreachNames: ['ExamplePhotos'],
        lastCheckedAt: '2027-01-07T00:00:00.000Z'
      })
    ]
  }
]
