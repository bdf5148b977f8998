import { screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import {
  emitEvent,
  enterPassword,
  pressButton,
  renderApp
} from '../../test/renderApp'

let device

function getField() {
  return screen.getByTestId('password-field')
}

beforeEach(async () => {
  device = await renderApp()
})

test('hides the password until it is revealed', async () => {
  expect(getField()).toHaveProp('secureTextEntry', true)

  await pressButton('Show password')

  expect(getField()).toHaveProp('secureTextEntry', false)
})

test('keeps corrections and keyboard learning off while revealed', async () => {
  await pressButton('Show password')

  expect(getField().props).toMatchObject({
    autoCapitalize: 'none',
    autoCorrect: false,
    spellCheck: false,
    keyboardType: Platform.select({
      android: 'visible-password',
      ios: 'default'
    })
  })
})

test('is cleared when the app enters the background', async () => {
  enterPassword('password')

  await emitEvent(device, 'background')

  expect(getField()).toHaveDisplayValue('')
})

test('keeps a password that autofill enters before the app returns', async () => {
  await emitEvent(device, 'background')
  enterPassword('password')

  await emitEvent(device, 'foreground')

  expect(getField()).toHaveDisplayValue('password')
})

test.each([' password', 'password '])(
  'points out the space in %j',
  (password) => {
    enterPassword(password)

    expect(screen.getByText(/starts or ends with a space/)).toBeOnTheScreen()
  }
)

test('refuses 1,025 characters by naming the limit, without truncating', () => {
  enterPassword('x'.repeat(1025))

  expect(screen.getByText(/The limit is 1,024 characters/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled()
  expect(getField().props.value).toHaveLength(1025)
})
