import { screen } from '@testing-library/react-native'
import {
  seedMonitoredEmail,
  seedPro
} from '../../../../dev/stand-ins/sampleRecords'
import { openTab, pressButton, renderApp } from '../../../../test/renderApp'

async function renderMonitoredEmails(...seeds) {
  await renderApp(...seeds)
  await openTab('Settings')
  await pressButton(/^Monitored emails/)
}

test('shows when an address was last checked', async () => {
  await renderMonitoredEmails(seedPro(), seedMonitoredEmail())

  expect(screen.getByText(/^Last checked: Today, 7:41/)).toBeOnTheScreen()
})

test('opens the result of an address', async () => {
  await renderMonitoredEmails(seedPro(), seedMonitoredEmail())

  await pressButton(/^name@example.com/)

  expect(screen.getByText('Found in 2 breaches')).toBeOnTheScreen()
})

test('stops marking a breach as new once its result was opened', async () => {
  await renderMonitoredEmails(
    seedPro(),
    seedMonitoredEmail({ unseenBreachNames: ['SampleCloud'] })
  )

  await pressButton(/1 new breach/)
  await openTab('Settings')

  expect(screen.getByText('2 breaches')).toBeOnTheScreen()
})

test('removes an address after confirmation', async () => {
  await renderMonitoredEmails(seedPro(), seedMonitoredEmail())

  await pressButton('Remove name@example.com')
  await pressButton('Stop monitoring')

  expect(screen.getByText('No addresses yet')).toBeOnTheScreen()
})

test('is paused without Pro', async () => {
  await renderMonitoredEmails(seedMonitoredEmail())

  expect(screen.getByText('Monitoring is paused')).toBeOnTheScreen()
})
