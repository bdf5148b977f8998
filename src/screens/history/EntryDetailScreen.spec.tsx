import { act, fireEvent, screen } from '@testing-library/react-native'
import { createTextResponse } from '../../../dev/stand-ins/sampleApi'
import {
  seedHistory,
  seedPro,
  seedUsage
} from '../../../dev/stand-ins/sampleRecords'
import {
  emitEvent,
  openTab,
  pressButton,
  renderApp
} from '../../../test/renderApp'

async function renderEntryDetail(...seeds) {
  const device = await renderApp(seedHistory(1), ...seeds)
  await openTab('History')
  await pressButton(/^5BAA61E4/)
  return device
}

async function submitRecheck(password) {
  await pressButton('Recheck')
  fireEvent.changeText(screen.getByTestId('recheck-field'), password)
  await pressButton('Check again')
}

test('shows the status, count, date and score to a Pro user', async () => {
  await renderEntryDetail(seedPro())

  for (const text of [
    'Compromised',
    '3,861,493 breaches',
    /Today, 9:41/,
    /^10 · /
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen()
  }
})

test('opens the upgrade sheet from the locked score', async () => {
  await renderEntryDetail()

  await pressButton('Strength, locked')

  expect(
    screen.getByText('Scores in your history are part of Pro.')
  ).toBeOnTheScreen()
})

test('returns to the list after Delete entry', async () => {
  await renderEntryDetail()

  await pressButton('Delete entry')

  expect(screen.getByText('No checks yet')).toBeOnTheScreen()
})

describe('Recheck', () => {
  test('updates the entry', async () => {
    const device = await renderEntryDetail()
    device.fetch.mockResolvedValue(
      createTextResponse('1E4C9B93F3F0682250B6CF8331B7EE68FD8:4000000')
    )

    await submitRecheck('password')
    await pressButton('Done')

    expect(screen.getByText('4,000,000 breaches')).toBeOnTheScreen()
  })

  test('uses a check', async () => {
    await renderEntryDetail()

    await submitRecheck('password')
    await openTab('Check')

    expect(screen.getByText('4 of 5 checks left today')).toBeOnTheScreen()
  })

  test('refuses a different password without a request', async () => {
    const device = await renderEntryDetail()

    await submitRecheck('Password')

    expect(screen.getByText(/a different password/)).toBeOnTheScreen()
    expect(device.fetch).not.toHaveBeenCalled()
  })

  test('clears its field in the background', async () => {
    const device = await renderEntryDetail()
    await submitRecheck('Password')

    await emitEvent(device, 'background')

    expect(screen.getByTestId('recheck-field')).toHaveDisplayValue('')
  })

  test('opens the upgrade sheet at the limit', async () => {
    await renderEntryDetail(seedUsage(5))

    await pressButton('Recheck')

    expect(screen.getByText(/free checks are used up/)).toBeOnTheScreen()
  })

  test('is disabled while offline', async () => {
    const device = await renderEntryDetail()

    act(() => device.setOnline(false))

    expect(screen.getByRole('button', { name: 'Recheck' })).toBeDisabled()
  })
})
