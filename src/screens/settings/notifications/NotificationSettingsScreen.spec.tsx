import { fireEvent, screen } from '@testing-library/react-native'
import {
  advanceTime,
  emitEvent,
  openTab,
  pressButton,
  pressControl,
  renderApp
} from '../../../../test/renderApp'

let device
let notifications

beforeEach(async () => {
  device = await renderApp()
  notifications = device.services.notifications
  await openTab('Settings')
  await pressButton('Notifications, On')
})

test('has only new-breach alerts on by default', () => {
  expect(screen.getByRole('switch', { checked: true })).toHaveAccessibleName(
    'New breaches'
  )
})

test('presets quiet hours to 22:00 and 07:00', async () => {
  await pressControl('switch', 'Quiet hours')

  expect(screen.getByLabelText(/^Start, 10:00\sPM$/)).toBeOnTheScreen()
  expect(screen.getByLabelText(/^End, 7:00\sAM$/)).toBeOnTheScreen()
})

test('stores the time from the picker', async () => {
  await pressControl('switch', 'Quiet hours')
  await pressButton(/^End/)

  fireEvent(
    screen.getByTestId('time-picker'),
    'confirm',
    new Date('2027-01-09T06:15')
  )
  await advanceTime(50)

  expect(device.stores.notificationPrefs.getState().quietEnd).toBe('06:15')
})

describe('after the permission is denied', () => {
  beforeEach(async () => {
    notifications.system.setState({ promptAnswer: 'denied' })
    await pressControl('switch', 'Weekly reminder')
  })

  test('shows "Enable in system settings" on both switches', () => {
    expect(screen.getAllByText('Enable in system settings')).toHaveLength(2)
  })

  test('opens the system settings from a switch', async () => {
    const openSystemSettings = jest.spyOn(notifications, 'openSystemSettings')

    await pressControl('switch', 'New breaches')

    expect(openSystemSettings).toHaveBeenCalledTimes(1)
  })

  test('reads the permission again on the return to the app', async () => {
    notifications.system.setState({ permission: 'granted' })

    await emitEvent(device, 'foreground')

    expect(screen.queryByText('Enable in system settings')).toBeNull()
  })
})
