import { screen } from '@testing-library/react-native'
import {
  seedPro,
  seedWaitlistSignup
} from '../../../dev/stand-ins/sampleRecords'
import {
  launchApp,
  pressButton,
  renderApp,
  submitEmail
} from '../../../test/renderApp'

const NOTICE_TITLE = 'Email monitoring is ready'

async function openMonitoringOffer() {
  const device = await renderApp()
  await submitEmail('name@example.com')
  await pressButton('Monitor this address')
  return device
}

test('joins with a request that has no personal data', async () => {
  const device = await openMonitoringOffer()

  await pressButton('Notify me at launch')

  const [request] = device.fetch.mock.lastCall
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://api.test/waitlist',
    body: null
  })
})

test('keeps the signup if the request fails', async () => {
  const device = await openMonitoringOffer()
  device.fetch.mockRejectedValue(new Error('network'))

  await pressButton('Notify me at launch')

  expect(screen.getByText('You’re on the list')).toBeOnTheScreen()
})

test('shows the notice when monitoring becomes available', async () => {
  await openMonitoringOffer()
  await pressButton('Notify me at launch')

  await pressButton('Buy for $4.99')

  expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen()
})

test('shows the notice only once', async () => {
  const device = await renderApp(seedPro(), seedWaitlistSignup())
  await pressButton('Done')

  await launchApp(device)

  expect(screen.queryByText(NOTICE_TITLE)).toBeNull()
})
