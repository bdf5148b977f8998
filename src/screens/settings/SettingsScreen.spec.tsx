import { screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { openTab, pressButton, renderApp } from '../../../test/renderApp'

let services

beforeEach(async () => {
  services = (await renderApp()).services
  await openTab('Settings')
})

test('opens the mail composer for Support', async () => {
  await pressButton('Support')

  expect(services.links.openUrl).toHaveBeenCalledWith(
    'mailto:support@example.com?subject=Leaklight%20support'
  )
  expect(services.clipboard.copyText).not.toHaveBeenCalled()
})

test('copies the support address with a toast if there is no mail app', async () => {
  services.links.openUrl.mockResolvedValue(false)

  await pressButton('Support')

  expect(services.clipboard.copyText).toHaveBeenCalledWith(
    'support@example.com'
  )
  expect(screen.getByText(/Copied support@example.com/)).toBeOnTheScreen()
})

test('explains the privacy of passwords, addresses and purchases', async () => {
  await pressButton('How your privacy works')

  for (const name of ['Passwords', 'Email addresses', 'Purchases']) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen()
  }
})

test('shows the widget steps of this platform', async () => {
  await pressButton('Widgets, Pro')

  const expectedStep = Platform.select({
    ios: 'Tap Edit, then Add Widget.',
    android: 'Tap Widgets, then Leaklight.'
  })
  expect(screen.getByText(expectedStep)).toBeOnTheScreen()
})
