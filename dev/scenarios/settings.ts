import {
  seedMonitoredEmail,
  seedPro,
  seedQuietHours
} from '../stand-ins/sampleRecords'
import type { Scenario } from './scenario'
import { pressControl } from './steps'

const openSettings = pressControl('Settings')
const NOTIFICATION_STEPS = [openSettings, pressControl('Notifications')]
const MONITORING_STEPS = [openSettings, pressControl('Monitored emails')]
const EMAIL_SEEDS = [
  seedMonitoredEmail(),
  seedMonitoredEmail({
    address: 'orders.and.newsletters@mail.example.org',
    knownBreachNames: []
  })
]

export const WIDGET_GUIDE_STEPS = [openSettings, pressControl('Widgets')]

export const SETTINGS_SCENARIOS: Scenario[] = [
  {
    id: 'settings-free',
    expectedText: 'Get Leaklight Pro',
    steps: [openSettings]
  },
  {
    id: 'settings-pro',
    expectedText: 'Leaklight Pro is active',
    seeds: [seedPro(), ...EMAIL_SEEDS],
    steps: [openSettings]
  },
  {
    id: 'settings-support',
    expectedText: 'Copied support@example.com',
    steps: [openSettings, pressControl('Support')]
  },
  {
    id: 'settings-privacy',
    expectedText: 'Your privacy',
    steps: [openSettings, pressControl('How your privacy works')]
  },
  {
    id: 'settings-widgets-locked',
    expectedText: 'Unlock widgets',
    steps: WIDGET_GUIDE_STEPS
  },
  {
    id: 'settings-widgets',
    expectedText: 'See your last check',
    seeds: [seedPro()],
    steps: WIDGET_GUIDE_STEPS
  },
  {
    id: 'notifications-default',
    expectedText: 'Weekly reminder',
    steps: NOTIFICATION_STEPS
  },
  {
    id: 'notifications-quiet-hours',
    expectedText: '10:00 PM',
    seeds: [seedQuietHours()],
    steps: NOTIFICATION_STEPS
  },
  {
    id: 'notifications-time-picker',
    expectedText: 'Quiet hours start',
    seeds: [seedQuietHours()],
    steps: [...NOTIFICATION_STEPS, pressControl('Start')]
  },
  {
    id: 'notifications-denied',
    expectedText: 'Enable in system settings',
    permission: 'denied',
    steps: NOTIFICATION_STEPS
  },
  {
    id: 'monitored-empty',
    expectedText: 'No addresses yet',
    seeds: [seedPro()],
    steps: MONITORING_STEPS
  },
  {
    id: 'monitored-list',
    expectedText: '2 breaches',
    seeds: [seedPro(), ...EMAIL_SEEDS],
    steps: MONITORING_STEPS
  },
  {
    id: 'monitored-new-breach',
    expectedText: '1 new breach',
    seeds: [
      seedPro(),
      seedMonitoredEmail({ unseenBreachNames: ['SampleCloud'] })
    ],
    steps: MONITORING_STEPS
  },
  {
    id: 'monitored-paused',
    expectedText: 'Monitoring is paused',
    seeds: EMAIL_SEEDS,
    steps: MONITORING_STEPS
  },
  {
    id: 'monitored-removal',
    expectedText: 'Stop monitoring?',
    seeds: [seedPro(), ...EMAIL_SEEDS],
    steps: [...MONITORING_STEPS, pressControl('Remove name@example.com')]
  }
]
