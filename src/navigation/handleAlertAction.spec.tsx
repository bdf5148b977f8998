import { act, screen } from '@testing-library/react-native'
import { seedMonitoredEmail, seedPro } from '../../dev/stand-ins/sampleRecords'
import { createTestDevice } from '../../test/createTestDevice'
import { advanceTime, launchApp } from '../../test/renderApp'
import { runBackgroundRefresh } from '../operations/runBackgroundRefresh'

let device

function pressAlertAction(actionId) {
  const { system, pressAction } = device.services.notifications
  pressAction(system.getState().displayed[0], actionId)
}

beforeEach(async () => {
  device = await createTestDevice(
    seedPro(),
    seedMonitoredEmail({ knownBreachNames: ['ExamplePhotos'] })
  )
  await device.services.notifications.requestPermission()
  await runBackgroundRefresh(device)
})

describe.each([
  ['viewDetails', 'Found in 2 breaches'],
  ['generatePassword', 'Generate'],
  ['dismiss', 'Has your password leaked?']
])('%s', (actionId, expectedHeading) => {
  test(`shows "${expectedHeading}" in the running app`, async () => {
    await launchApp(device)

    await act(async () => pressAlertAction(actionId))
    await advanceTime(50)

    expect(
      screen.getByRole('heading', { name: expectedHeading })
    ).toBeOnTheScreen()
  })

  test(`shows "${expectedHeading}" after a cold start`, async () => {
    pressAlertAction(actionId)

    await launchApp(device)

    expect(
      screen.getByRole('heading', { name: expectedHeading })
    ).toBeOnTheScreen()
  })
})

test('marks only the new breach in the result', async () => {
  pressAlertAction('viewDetails')

  await launchApp(device)

  const [newCard, knownCard] = screen.getAllByTestId('breach-card')
  expect(newCard).toHaveTextContent(/Sample Cloud.*New/)
  expect(knownCard).not.toHaveTextContent(/New/)
})

test('does not repeat the action at the next launch', async () => {
  pressAlertAction('generatePassword')
  await launchApp(device)

  await launchApp(device)

  expect(screen.getByRole('tab', { name: 'Check' })).toBeSelected()
})
