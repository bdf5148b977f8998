import { act, screen } from '@testing-library/react-native'
import { SAMPLE_BREACHES } from '../../../../dev/stand-ins/sampleApi'
import { seedPro, seedUsage } from '../../../../dev/stand-ins/sampleRecords'
import {
  pressButton,
  pressControl,
  renderApp,
  submitEmail
} from '../../../../test/renderApp'

test('lists the breaches newest first, with date and exposed data', async () => {
  await renderApp()

  await submitEmail('name@example.com')

  const [first, second] = screen.getAllByTestId('breach-card')
  expect(first).toHaveTextContent(/Sample Cloud.*July 1, 2021/)
  expect(second).toHaveTextContent(/Example Photos.*October 4, 2013.*Usernames/)
})

test('sends the normalized address in the body', async () => {
  const device = await renderApp()

  await submitEmail(' Name@Example.com ')

  expect(await device.fetch.mock.calls[0][0].json()).toEqual({
    address: 'name@example.com'
  })
})

test('shows an empty list as a good result', async () => {
  const device = await renderApp()
  device.fetch.mockResolvedValue(Response.json([]))

  await submitEmail('name@example.com')

  expect(screen.getByText('None found')).toBeOnTheScreen()
})

test('shows a server error as a failure', async () => {
  const device = await renderApp()
  device.fetch.mockResolvedValue(Response.json([], { status: 502 }))

  await submitEmail('name@example.com')

  expect(screen.getByText("Couldn't check, try again")).toBeOnTheScreen()
})

test('refuses an invalid address without a request', async () => {
  const device = await renderApp()

  await submitEmail('name@example')

  expect(screen.getByText(/Enter one full address/)).toBeOnTheScreen()
  expect(device.fetch).not.toHaveBeenCalled()
})

test('is disabled while offline', async () => {
  const device = await renderApp()
  act(() => device.setOnline(false))

  await submitEmail('name@example.com')

  expect(screen.getByRole('button', { name: 'Check email' })).toBeDisabled()
})

test('does not count toward the daily limit', async () => {
  await renderApp(seedUsage(4))

  await submitEmail('name@example.com')
  await pressControl('radio', 'Password')

  expect(screen.getByText('1 of 5 checks left today')).toBeOnTheScreen()
})

test('renders only the first rows of 300 breaches', async () => {
  const device = await renderApp()
  const breaches = Array.from({ length: 300 }, (_, index) => ({
    ...SAMPLE_BREACHES[0],
    name: `Site${index}`
  }))
  device.fetch.mockResolvedValue(Response.json(breaches))

  await submitEmail('name@example.com')

  expect(screen.getAllByTestId('breach-card')).toHaveLength(10)
})

test('links to the source of the data', async () => {
  const device = await renderApp()
  await submitEmail('name@example.com')

  await pressControl('link', 'Breach data from Have I Been Pwned')

  expect(device.services.links.openUrl).toHaveBeenCalledWith(
    'https://haveibeenpwned.com'
  )
})

test.each(['Deep Scan', 'Stealer Logs'])(
  'opens a Coming soon sheet for %s',
  async (feature) => {
    await renderApp()
    await pressControl('radio', 'Email')

    await pressButton(`${feature}, Coming soon`)

    expect(
      screen.getByRole('heading', { name: 'Coming soon' })
    ).toBeOnTheScreen()
  }
)

test('lets a Pro user monitor the address', async () => {
  await renderApp(seedPro())
  await submitEmail('name@example.com')

  await pressButton('Monitor this address')
  await pressButton('Monitoring, On')

  expect(
    screen.getByRole('button', { name: /^name@example.com, 2 breaches/ })
  ).toBeOnTheScreen()
})
