import { createMemoryStorage } from '../../dev/stand-ins/memoryStorage'
import { createStores } from './createStores'

const TIMESTAMP = '2027-01-09T14:41:00.000Z'

// Installed apps hold these records. A format change needs a migration that
// keeps this test passing with the records unchanged.
test.each([
  ['dailyUsage', 'dailyUsage', { dateLocal: '2027-01-09', passwordChecks: 2 }],
  [
    'entitlement',
    'entitlement',
    {
      isPro: true,
      productId: 'pro',
      verifiedAt: TIMESTAMP,
      purchase: { platform: 'ios', token: 'token' }
    }
  ],
  [
    'generatorSettings',
    'generatorSettings',
    {
      preset: 'pin',
      length: 7,
      symbols: false,
      numbers: true,
      mixedCase: true,
      excludeAmbiguous: true
    }
  ],
  [
    'notificationPrefs',
    'notificationPrefs',
    {
      newBreach: false,
      weeklyReminder: true,
      quietEnabled: true,
      quietStart: '23:30',
      quietEnd: '06:15'
    }
  ],
  [
    'waitlist',
    'waitlist',
    { joined: true, joinedAt: TIMESTAMP, hasSeenNotice: false }
  ],
  [
    'history/a',
    'history',
    {
      id: 'a',
      hashHex: '5BAA61E4C9B93F3F0682250B6CF8331B7EE68FD8',
      status: 'compromised',
      breachCount: 3,
      score: 10,
      checkedAt: TIMESTAMP
    }
  ],
  [
    'monitoredEmail/b',
    'monitoredEmails',
    {
      id: 'b',
      address: 'name@example.com',
      lastCheckedAt: TIMESTAMP,
      knownBreachNames: ['Site'],
      unseenBreachNames: ['Site']
    }
  ],
  [
    'pendingAlert/b:Site',
    'pendingAlerts',
    {
      id: 'b:Site',
      emailId: 'b',
      breachName: 'Site',
      breachTitle: 'Site',
      createdAt: TIMESTAMP,
      deliverAfter: TIMESTAMP,
      isScheduled: true
    }
  ]
])('opens the version 1 record %s', async (key, storeName, data) => {
  const storage = createMemoryStorage()
  await storage.writeValue(key, JSON.stringify({ version: 1, data }))
  const stores = createStores({ storage })

  await stores.waitForHydration()

  expect([stores[storeName].getState()].flat()).toEqual([data])
})
