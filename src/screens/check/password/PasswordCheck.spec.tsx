import { act, fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { createTextResponse } from '../../../../dev/stand-ins/sampleApi'
import {
  advanceTime,
  enterPassword,
  pressButton,
  renderApp,
  submitPassword
} from '../../../../test/renderApp'
import { hashPassword } from '../../../lib/range/passwordHash'

const STRONG_PASSWORD = 'k7#Vq2mX@9tRw!4e'

test('finds "password" with a request that contains only 5BAA6', async () => {
  const device = await renderApp()

  await submitPassword('password')

  expect(screen.getByText('Found in 3,861,493 breaches')).toBeOnTheScreen()
  expect(device.listRequestUrls()).toEqual(['https://api.test/range/5BAA6'])
})

test('shows the prefix that left the phone', async () => {
  await renderApp()

  await submitPassword('password')

  expect(screen.getByText('5BAA6')).toBeOnTheScreen()
})

test('submits on Return', async () => {
  await renderApp()
  enterPassword(STRONG_PASSWORD)

  fireEvent(screen.getByTestId('password-field'), 'submitEditing')
  await advanceTime(50)

  expect(screen.getByText('Not found')).toBeOnTheScreen()
})

test('announces the result to a screen reader', async () => {
  await renderApp()

  await submitPassword(STRONG_PASSWORD)

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Not found'
  )
})

describe('a strong password with one breach', () => {
  beforeEach(async () => {
    const device = await renderApp()
    device.fetch.mockResolvedValue(
      createTextResponse(`${hashPassword(STRONG_PASSWORD).slice(5)}:1`)
    )
    await submitPassword(STRONG_PASSWORD)
  })

  test('has a singular headline', () => {
    expect(screen.getByText('Found in 1 breach')).toBeOnTheScreen()
  })

  test('keeps its score and is labeled Breached', () => {
    expect(screen.getByLabelText('Strength 100 out of 100')).toBeOnTheScreen()
    expect(screen.getByText('Breached')).toBeOnTheScreen()
  })
})

test('reports a failure after 10 seconds without a response', async () => {
  const device = await renderApp()
  device.fetch.mockImplementation(
    (_request, { signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject)
      )
  )

  await submitPassword('password')
  await advanceTime(10_000)

  expect(screen.getByText("Couldn't check, try again")).toBeOnTheScreen()
})

test.each(['password', ''])(
  'ignores a late result after the text becomes %j',
  async (newText) => {
    const device = await renderApp()
    const sendResponse = device.deferResponse()
    await submitPassword(STRONG_PASSWORD)

    enterPassword(newText)
    sendResponse()
    await advanceTime(50)

    expect(screen.queryByText('Not found')).toBeNull()
  }
)

test('removes the result when the text is edited', async () => {
  await renderApp()
  await submitPassword(STRONG_PASSWORD)

  enterPassword('password')

  expect(screen.queryByText('Not found')).toBeNull()
})

test('scores "aaaa1234" as weak and flags the sequence and the repeat', async () => {
  await renderApp()

  enterPassword('aaaa1234')

  expect(screen.getByLabelText('Strength 29 out of 100')).toBeOnTheScreen()
  expect(screen.getByLabelText(/Failed: Has a sequence/)).toBeOnTheScreen()
  expect(screen.getByLabelText(/Failed: Has repeated/)).toBeOnTheScreen()
})

test('shows the banner and disables Check while offline', async () => {
  const device = await renderApp()
  enterPassword('password')

  act(() => device.setOnline(false))

  expect(
    screen.getByText('Offline — generator and strength meter still work')
  ).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled()
})

test('leads from the result to the generator', async () => {
  await renderApp()
  await submitPassword('password')

  await pressButton('Generate a safe password')

  expect(screen.getByTestId('generated-password')).toBeOnTheScreen()
})
