import { fireEvent, screen } from '@testing-library/react-native'
import { openTab, pressButton, renderApp } from '../../../test/renderApp'

let device
let billing

beforeEach(async () => {
  device = await renderApp()
  billing = device.services.billing
  await openTab('Settings')
})

async function pressInSheet(button) {
  await pressButton('Get Leaklight Pro')
  await pressButton(button)
}

test('unlocks Pro after Buy, with no restart', async () => {
  await pressInSheet('Buy for $4.99')
  await pressButton('Done')

  await openTab('Check')

  expect(screen.getByText('Unlimited checks')).toBeOnTheScreen()
})

test('restores an earlier purchase', async () => {
  await billing.buy()

  await pressInSheet('Restore purchase')

  expect(screen.getByText('You have Pro')).toBeOnTheScreen()
})

test('says when there is nothing to restore', async () => {
  await pressInSheet('Restore purchase')

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen()
})

test('says when the purchase is pending', async () => {
  billing.buy = async () => ({ status: 'pending' })

  await pressInSheet('Buy for $4.99')

  expect(screen.getByText('Your purchase is pending')).toBeOnTheScreen()
})

test('shows no message after a canceled purchase', async () => {
  billing.buy = async () => ({ status: 'canceled' })
  await pressButton('Get Leaklight Pro')
  const initialTextCount = screen.getAllByText(/./).length

  await pressButton('Buy for $4.99')

  expect(screen.getAllByText(/./)).toHaveLength(initialTextCount)
})

test('says that an unverified purchase is saved', async () => {
  device.fetch.mockRejectedValue(new Error('network'))

  await pressInSheet('Buy for $4.99')

  expect(screen.getByText(/It’s saved/)).toBeOnTheScreen()
})

test('loads the price on Try again after the store was unavailable', async () => {
  jest.spyOn(billing, 'getProduct').mockRejectedValueOnce(new Error('store'))

  await pressInSheet('Try again')

  expect(screen.getByText('Buy for $4.99')).toBeOnTheScreen()
})

test('closes on the Android back button', async () => {
  await pressButton('Get Leaklight Pro')

  fireEvent(screen.getByText('Leaklight Pro'), 'requestClose')

  expect(screen.queryByText('Leaklight Pro')).toBeNull()
})
