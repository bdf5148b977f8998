import { millisecondsInHour } from 'date-fns/constants'
import { SAMPLE_PURCHASE } from '../../dev/stand-ins/fakeBilling'
import {
  createSampleEntry,
  seedHistory,
  seedMonitoredEmail,
  seedPro
} from '../../dev/stand-ins/sampleRecords'
import { SAMPLE_TIME } from '../../dev/stand-ins/sampleTime'
import { createTestDevice } from '../../test/createTestDevice'
import { isProUser } from './access'
import { startForegroundTasks } from './startForegroundTasks'

async function startDevice(...seeds) {
  const device = await createTestDevice(...seeds)
  await device.restartProcess()
  startForegroundTasks(device)
  await jest.runAllTimersAsync()
  return device
}

test('verifies the stored purchase at launch', async () => {
  const device = await startDevice(seedPro())

  expect(await device.fetch.mock.calls[0][0].json()).toEqual(SAMPLE_PURCHASE)
})

test('does not request the notification permission at launch', async () => {
  const device = await startDevice()

  expect(await device.services.notifications.getPermission()).toBe(
    'undetermined'
  )
})

test.each([
  [11, 0],
  [12, 1]
])(
  'on an app open after %i hours, sends %i email lookups',
  async (elapsedHours, expectedCount) => {
    const device = await startDevice(
      seedPro(),
      seedMonitoredEmail({ lastCheckedAt: SAMPLE_TIME.toISOString() })
    )
    device.fetch.mockClear()
    jest.advanceTimersByTime(elapsedHours * millisecondsInHour)

    device.emitEvent('foreground')
    await jest.runAllTimersAsync()

    expect(device.fetch).toHaveBeenCalledTimes(expectedCount)
  }
)

test('grants Pro when a pending purchase completes', async () => {
  const device = await startDevice()

  device.emitEvent('purchase', SAMPLE_PURCHASE)
  await jest.runAllTimersAsync()

  expect(isProUser(device)).toBe(true)
})

test.each([
  [
    'a check',
    ({ history }) => history.saveItem(createSampleEntry(3)),
    { detail: '2 need changing' }
  ],
  [
    'a deletion',
    ({ history }) => history.removeItem('entry-0'),
    { status: 'safe' }
  ],
  ['Clear all', ({ history }) => history.removeAllItems(), { status: 'empty' }],
  [
    'the end of Pro',
    ({ entitlement }) => entitlement.saveChanges({ isPro: false }),
    { status: 'locked' }
  ]
])(
  'updates the widgets after %s',
  async (_name, changeStores, expectedSnapshot) => {
    const device = await startDevice(seedPro(), seedHistory(2))

    await changeStores(device.stores)
    await jest.runAllTimersAsync()

    expect(device.services.widgets.showSnapshot).toHaveBeenLastCalledWith(
      expect.objectContaining(expectedSnapshot)
    )
  }
)
