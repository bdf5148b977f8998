import { act, fireEvent, screen } from '@testing-library/react-native'
import { seedPro } from '../../../dev/stand-ins/sampleRecords'
import { readGeneratedPassword } from '../../../test/readGeneratedPassword'
import {
  openTab,
  pressButton,
  pressControl,
  renderApp
} from '../../../test/renderApp'
import { spellCharacter, spellPassword } from '../../lib/generator/spelling'

async function renderGenerateTab(...seeds) {
  const device = await renderApp(...seeds)
  await openTab('Generate')
  return device
}

test('has a password ready on open', async () => {
  await renderGenerateTab()

  expect(readGeneratedPassword()).toHaveLength(16)
})

test('regenerates while offline', async () => {
  const device = await renderGenerateTab()
  act(() => device.setOnline(false))
  const firstPassword = readGeneratedPassword()

  await pressButton('Regenerate')

  expect(readGeneratedPassword()).not.toBe(firstPassword)
})

test.each([
  ['PIN', /^\d{6}$/],
  ['Memorable', /^([a-z]+-){3}[a-z]+\d$/],
  ['Wi-Fi', /^[A-Za-z\d!@$&]{20}$/],
  ['Account login', /^.{14}$/]
])(
  'generates the %s preset for a Pro user',
  async (preset, expectedPattern) => {
    await renderGenerateTab(seedPro())

    await pressControl('radio', preset)

    expect(readGeneratedPassword()).toMatch(expectedPattern)
  }
)

test.each(['Memorable', 'Wi-Fi', 'Account login'])(
  'opens the upgrade sheet when a free user picks %s',
  async (preset) => {
    await renderGenerateTab()

    await pressControl('radio', `${preset}, locked`)

    expect(screen.getByText('That preset is part of Pro.')).toBeOnTheScreen()
  }
)

test('falls back to Standard when Pro ends', async () => {
  const device = await renderGenerateTab(seedPro())
  await pressControl('radio', 'Wi-Fi')

  await act(() => device.stores.entitlement.saveChanges({ isPro: false }))

  expect(screen.getByRole('radio', { name: 'Standard' })).toBeChecked()
  expect(readGeneratedPassword()).toHaveLength(16)
})

test.each([
  ['Symbols', /\W/],
  ['Numbers', /\d/],
  ['Mixed case', /[A-Z]/]
])(
  'regenerates without the class when %s is switched off',
  async (toggle, classPattern) => {
    await renderGenerateTab()

    await pressControl('switch', toggle)

    expect(readGeneratedPassword()).not.toMatch(classPattern)
  }
)

test.each(['PIN', 'Memorable'])(
  'hides the class toggles for %s',
  async (preset) => {
    await renderGenerateTab(seedPro())

    await pressControl('radio', preset)

    expect(screen.queryByRole('switch', { name: 'Symbols' })).toBeNull()
  }
)

test.each([
  ['Longer', 17],
  ['Shorter', 15]
])('%s changes the length to %i', async (button, expectedLength) => {
  await renderGenerateTab()

  await pressButton(button)

  expect(readGeneratedPassword()).toHaveLength(expectedLength)
})

test.each([
  ['Standard', 8, 'Shorter'],
  ['Standard', 64, 'Longer'],
  ['PIN', 4, 'Shorter'],
  ['PIN', 12, 'Longer']
])('%s at length %i disables %s', async (preset, length, button) => {
  await renderGenerateTab()
  await pressControl('radio', preset)

  fireEvent(screen.getByTestId('length-slider'), 'valueChange', length)

  expect(screen.getByRole('button', { name: button })).toBeDisabled()
})

test('copies the password and confirms it', async () => {
  const device = await renderGenerateTab()

  await pressButton('Copy')

  expect(device.services.clipboard.copyPassword).toHaveBeenCalledWith(
    readGeneratedPassword()
  )
  expect(screen.getByText('Password copied')).toBeOnTheScreen()
})

test('reports a failed copy', async () => {
  const device = await renderGenerateTab()
  device.services.clipboard.copyPassword.mockRejectedValue(new Error('denied'))

  await pressButton('Copy')

  expect(screen.getByText(/Couldn’t copy/)).toBeOnTheScreen()
})

test('hands the password to the Check tab, also from email mode', async () => {
  await renderApp()
  await pressControl('radio', 'Email')
  await openTab('Generate')
  const password = readGeneratedPassword()

  await pressButton('Check')

  expect(screen.getByTestId('password-field')).toHaveDisplayValue(password)
})

test('spells each character in the sheet', async () => {
  await renderGenerateTab()
  const expectedLabels = Array.from(
    readGeneratedPassword(),
    (character, index) => `${index + 1}: ${spellCharacter(character)}`
  )

  await pressButton('Spell it out')

  expect(
    screen.getAllByRole('listitem').map(({ props }) => props['aria-label'])
  ).toEqual(expectedLabels)
})

test('spells the output for a screen reader', async () => {
  await renderGenerateTab()

  expect(screen.getByTestId('generated-password')).toHaveAccessibleName(
    `Generated password: ${spellPassword(readGeneratedPassword())}`
  )
})
