import { seedMonitoredEmail, seedPro } from '../../dev/stand-ins/sampleRecords'
import { createTestDevice } from '../../test/createTestDevice'
import { refreshMonitoredEmails } from './refreshMonitoredEmails'
import { runBackgroundRefresh } from './runBackgroundRefresh'

const seedOutdatedEmail = seedMonitoredEmail({
  knownBreachNames: ['ExamplePhotos']
})
const seedOlderEmail = seedMonitoredEmail({
  address: 'older@example.com',
  lastCheckedAt: '2027-01-01T00:00:00.000Z'
})

function getKnownBreachNames(device) {
  return device.stores.monitoredEmails.getState()[0].knownBreachNames
}

test('creates one alert for a new breach when two refreshes overlap', async () => {
  const device = await createTestDevice(seedPro(), seedOutdatedEmail)
  const { system } = device.services.notifications
  system.setState({ permission: 'granted' })

  await Promise.all([
    refreshMonitoredEmails(device, 0),
    refreshMonitoredEmails(device, 0)
  ])

  expect(system.getState().deliveryCount).toBe(1)
})

test.each([
  ['a failure', new Response('', { status: 502 })],
  ['an empty list', Response.json([])]
])('keeps knownBreachNames after %s', async (_name, response) => {
  const device = await createTestDevice(seedPro(), seedOutdatedEmail)
  device.fetch.mockResolvedValue(response)

  await refreshMonitoredEmails(device, 0)

  expect(getKnownBreachNames(device)).toEqual(['ExamplePhotos'])
})

test('queries one address at a time, least recently checked first', async () => {
  const device = await createTestDevice(
    seedPro(),
    seedOutdatedEmail,
    seedOlderEmail
  )
  device.deferResponse()

  void refreshMonitoredEmails(device, 0)
  await jest.advanceTimersByTimeAsync(1000)

  const bodies = await Promise.all(
    device.fetch.mock.calls.map(([request]) => request.json())
  )
  expect(bodies).toEqual([{ address: 'older@example.com' }])
})

test('continues after an address that fails', async () => {
  const device = await createTestDevice(
    seedPro(),
    seedOutdatedEmail,
    seedOlderEmail
  )
  device.fetch.mockRejectedValueOnce(new Error('network'))

  await refreshMonitoredEmails(device, 0)

  expect(getKnownBreachNames(device)).toContain('SampleCloud')
})

test('does not restore an address that was removed during its request', async () => {
  const device = await createTestDevice(seedPro(), seedOutdatedEmail)
  const sendResponse = device.deferResponse()
  const refresh = refreshMonitoredEmails(device, 0)
  await jest.advanceTimersByTimeAsync(0)

  await device.stores.monitoredEmails.removeAllItems()
  sendResponse()
  await refresh

  expect(device.stores.monitoredEmails.getState()).toEqual([])
})

test('does not send an address that was removed before its turn', async () => {
  const device = await createTestDevice(
    seedPro(),
    seedOutdatedEmail,
    seedOlderEmail
  )
  const sendResponse = device.deferResponse()
  const refresh = refreshMonitoredEmails(device, 0)
  await jest.advanceTimersByTimeAsync(0)

  await device.stores.monitoredEmails.removeItem('email-0')
  sendResponse()
  await refresh

  expect(device.fetch).toHaveBeenCalledTimes(1)
})

test('is paused without Pro', async () => {
  const device = await createTestDevice(seedOutdatedEmail)

  await refreshMonitoredEmails(device, 0)

  expect(device.fetch).not.toHaveBeenCalled()
})

test('continues in the background after the entitlement cache expired', async () => {
  const device = await createTestDevice(
    seedPro(new Date('2026-12-01')),
    seedOutdatedEmail
  )

  await runBackgroundRefresh(device)

  expect(getKnownBreachNames(device)).toContain('SampleCloud')
})
