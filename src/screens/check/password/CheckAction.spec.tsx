import { fireEvent, screen } from '@testing-library/react-native'
import { seedUsage } from '../../../../dev/stand-ins/sampleRecords'
import {
  advanceTime,
  emitEvent,
  enterPassword,
  launchApp,
  renderApp,
  submitPassword
} from '../../../../test/renderApp'

test('at the limit, a tap on the disabled button opens the upgrade sheet and sends nothing', async () => {
  const device = await renderApp(seedUsage(5))
  enterPassword('password')

  fireEvent.press(screen.getByTestId('daily-limit-overlay'))

  expect(screen.getByTestId('check-password-button')).toBeDisabled()
  expect(screen.getByText('Leaklight Pro')).toBeOnTheScreen()
  expect(device.fetch).not.toHaveBeenCalled()
})

test('does not cover the fifth result with the upgrade sheet', async () => {
  await renderApp(seedUsage(4))

  await submitPassword('password')

  expect(screen.getByText('Found in 3,861,493 breaches')).toBeOnTheScreen()
  expect(screen.queryByText('Leaklight Pro')).toBeNull()
})

test('keeps the usage after a restart', async () => {
  const device = await renderApp()
  await submitPassword('password')

  await launchApp(device)

  expect(screen.getByText('4 of 5 checks left today')).toBeOnTheScreen()
})

test('resets the limit at local midnight while the app is open', async () => {
  jest.setSystemTime(new Date('2027-01-09T23:59:30'))
  await renderApp(seedUsage(5))
  expect(screen.getByText('0 of 5 checks left today')).toBeOnTheScreen()

  await advanceTime(30_000)

  expect(screen.getByText('5 of 5 checks left today')).toBeOnTheScreen()
})

test('resets the limit on a return to the app the next day', async () => {
  const device = await renderApp(seedUsage(5))

  jest.setSystemTime(new Date('2027-01-10T08:00'))
  await emitEvent(device, 'foreground')

  expect(screen.getByText('5 of 5 checks left today')).toBeOnTheScreen()
})
