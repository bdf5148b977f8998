import { seedMonitoredEmail, seedPro } from '../../dev/stand-ins/sampleRecords'
import { createTestDevice } from '../../test/createTestDevice'
import { checkEmail } from './checkEmail'
import { startMonitoring } from './monitoring'
import { runBackgroundRefresh } from './runBackgroundRefresh'

async function monitorAddress(device, input) {
  device.stores.emailForm.setInput(input)
  await checkEmail(device)
  await startMonitoring(
    device,
    device.stores.emailForm.getState().lookup.result
  )
}

test('stores the normalized address with its current breaches', async () => {
  const device = await createTestDevice(seedPro())

  await monitorAddress(device, ' Name@Example.com ')

  expect(device.stores.monitoredEmails.getState()).toMatchObject([
    {
      address: 'name@example.com',
      knownBreachNames: ['SampleCloud', 'ExamplePhotos']
    }
  ])
})

test('does not add a monitored address again', async () => {
  const device = await createTestDevice(seedPro(), seedMonitoredEmail())

  await monitorAddress(device, ' Name@Example.com ')

  expect(device.stores.monitoredEmails.getState()).toHaveLength(1)
})

test('sends no alert for the breaches that were already there', async () => {
  const device = await createTestDevice(seedPro())
  await monitorAddress(device, 'name@example.com')

  await runBackgroundRefresh(device)

  expect(device.services.notifications.system.getState().deliveryCount).toBe(0)
})

test('requests the notification permission', async () => {
  const device = await createTestDevice(seedPro())

  await monitorAddress(device, 'name@example.com')

  expect(await device.services.notifications.getPermission()).toBe('granted')
})
