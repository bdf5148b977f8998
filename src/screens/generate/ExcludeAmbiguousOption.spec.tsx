import { fireEvent, screen } from '@testing-library/react-native'
import { readGeneratedPassword } from '../../../test/readGeneratedPassword'
import {
  launchApp,
  openTab,
  pressButton,
  pressControl,
  renderApp
} from '../../../test/renderApp'

const OPTION_LABEL = 'Leave out look-alikes'

let device

beforeEach(async () => {
  device = await renderApp()
  await openTab('Generate')
})

test('is off on a fresh install', () => {
  expect(screen.getByRole('switch', { name: OPTION_LABEL })).not.toBeChecked()
})

describe('when it is on', () => {
  beforeEach(() => pressControl('switch', OPTION_LABEL))

  test('generates 100 passwords of 64 characters without 0, O, l, 1 or I', () => {
    fireEvent(screen.getByTestId('length-slider'), 'valueChange', 64)
    const regenerateButton = screen.getByRole('button', { name: 'Regenerate' })

    const passwords = Array.from({ length: 100 }, () => {
      fireEvent.press(regenerateButton)
      return readGeneratedPassword()
    })

    const validPasswords = passwords.filter((password) =>
      /^[^0Ol1I]{64}$/.test(password)
    )
    expect(new Set(validPasswords).size).toBe(100)
  })

  test('shows its cost for the current length', () => {
    fireEvent(screen.getByTestId('length-slider'), 'valueChange', 64)

    expect(screen.getByText('Costs 6.8 bits.')).toBeOnTheScreen()
  })

  test('survives a preset change', async () => {
    await pressControl('radio', 'PIN')

    expect(screen.getByText('Uses only 2 to 9.')).toBeOnTheScreen()
  })

  test('applies to the first password after a restart', async () => {
    fireEvent(screen.getByTestId('length-slider'), 'valueChange', 64)
    await pressButton('Shorter')

    await launchApp(device)
    await openTab('Generate')

    expect(readGeneratedPassword()).toMatch(/^[^0Ol1I]{63}$/)
  })

  describe('and the offer for a PIN is accepted', () => {
    beforeEach(async () => {
      await pressControl('radio', 'PIN')
      await pressButton('Add 1 digit for 21 bits')
    })

    test('generates one more digit', () => {
      expect(readGeneratedPassword()).toMatch(/^[2-9]{7}$/)
    })

    test('makes no further offer', () => {
      expect(screen.queryByRole('button', { name: /^Add / })).toBeNull()
    })
  })
})
