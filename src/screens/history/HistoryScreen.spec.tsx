import { fireEvent, screen } from '@testing-library/react-native'
import {
  createSampleEntry,
  seedHistory,
  seedPro,
  seedUsage
} from '../../../dev/stand-ins/sampleRecords'
import { createTestDevice } from '../../../test/createTestDevice'
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  submitPassword
} from '../../../test/renderApp'
import { serializeRecord } from '../../stores/persistence/recordFormat'

async function renderHistoryTab(...seeds) {
  const device = await renderApp(...seeds)
  await openTab('History')
  return device
}

function countRows() {
  return screen.queryAllByTestId('history-row').length
}

async function deleteFirstRow() {
  fireEvent(
    screen.getByRole('button', { name: /^5BAA61E4/ }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'delete' } }
  )
  await advanceTime(50)
}

test('leads from the empty state to the Check tab', async () => {
  await renderHistoryTab()
  expect(screen.getByText('No checks yet')).toBeOnTheScreen()

  await pressButton('Check a password')

  expect(screen.getByTestId('password-field')).toBeOnTheScreen()
})

test.each([
  ['a free user', [], /^5BAA61E4, Compromised, 9:41\sAM$/],
  ['a Pro user', [seedPro()], /^5BAA61E4, Compromised, 9:41\sAM, strength 10$/]
])('lists a check for %s', async (_name, seeds, expectedLabel) => {
  await renderApp(...seeds)
  await submitPassword('password')

  await openTab('History')

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen()
})

test.each([
  ['Safe', 3],
  ['Compromised', 2]
])('filters by %s', async (filter, expectedRowCount) => {
  await renderHistoryTab(seedHistory(5))

  await pressControl('radio', filter)

  expect(countRows()).toBe(expectedRowCount)
})

test('filters only the latest 20 entries of a free user', async () => {
  const entries = Array.from({ length: 21 }, (_, index) => ({
    ...createSampleEntry(index),
    status: index < 20 ? 'safe' : 'compromised'
  }))
  await renderHistoryTab(({ history }) =>
    Promise.all(entries.map(history.saveItem))
  )

  await pressControl('radio', 'Compromised')

  expect(
    screen.getByText('The filter covers your latest 20 checks.')
  ).toBeOnTheScreen()
})

test('keeps 2 of 3 entries after a deletion and a restart', async () => {
  const device = await renderHistoryTab(seedHistory(3))

  await deleteFirstRow()
  await launchApp(device)
  await openTab('History')

  expect(countRows()).toBe(2)
})

test('restores a deleted entry with Undo', async () => {
  await renderHistoryTab(seedHistory(3))
  await deleteFirstRow()

  await pressButton('Undo')

  expect(countRows()).toBe(3)
})

describe('a free user with 23 entries', () => {
  let device

  beforeEach(async () => {
    device = await renderHistoryTab(seedHistory(23), seedUsage(2))
  })

  test('sees all of them counted in the summary', () => {
    expect(screen.getByText(/^23 passwords checked/)).toBeOnTheScreen()
    expect(screen.getByText('9 need changing')).toBeOnTheScreen()
  })

  test('is offered the other 3 with Pro', async () => {
    await pressButton('See 3 more checks with Pro')

    expect(
      screen.getByText('Your full history is part of Pro.')
    ).toBeOnTheScreen()
  })

  test('keeps them if Clear all is canceled', async () => {
    await pressButton('Clear all')
    await pressButton('Cancel')

    expect(device.stores.history.getState()).toHaveLength(23)
  })

  test('stores only the daily usage after Clear all', async () => {
    await pressButton('Clear all')
    await pressButton('Clear history')

    const storedValues = await device.services.storage.readAllValues()
    expect([...storedValues]).toEqual([
      ['dailyUsage', expect.stringContaining('"passwordChecks":2')]
    ])
  })
})

test('renders only the first rows of 10,000 entries', async () => {
  const device = await createTestDevice(seedPro())
  for (let index = 0; index < 10_000; index++) {
    const entry = createSampleEntry(index)
    await device.services.storage.writeValue(
      `history/${entry.id}`,
      serializeRecord(entry)
    )
  }

  await launchApp(device)
  await openTab('History')

  expect(screen.getByText(/^10,000 passwords checked/)).toBeOnTheScreen()
  expect(countRows()).toBeLessThanOrEqual(10)
})
