import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { seedHistory, seedPro } from '../dev/stand-ins/sampleRecords'
import { createTestDevice } from '../test/createTestDevice'
import { launchApp, openTab, pressButton, renderApp } from '../test/renderApp'

test('shows the first screen while the purchase is being verified', async () => {
  const device = await createTestDevice(seedPro())
  device.deferResponse()

  await launchApp(device)

  expect(screen.getByText('Unlimited checks')).toBeOnTheScreen()
})

test.each([
  ['leaklight://generate', 'Generate'],
  ['leaklight://history', 'History'],
  ['leaklight://settings/widgets', 'Widgets']
])('opens %s at the screen %s', async (url, expectedHeading) => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url)

  await renderApp()

  expect(
    screen.getByRole('heading', { name: expectedHeading })
  ).toBeOnTheScreen()
})

describe('when the storage cannot be read', () => {
  let device
  let writeValue

  beforeEach(async () => {
    device = await createTestDevice(seedHistory(1), seedPro())
    jest
      .spyOn(device.services.storage, 'readAllValues')
      .mockRejectedValueOnce(new Error('I/O'))
    writeValue = jest.spyOn(device.services.storage, 'writeValue')
    // React logs the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined)
    await launchApp(device)
  })

  test('writes nothing', () => {
    expect(writeValue).not.toHaveBeenCalled()
  })

  test('opens the stored data after Restart', async () => {
    await pressButton('Restart Leaklight')
    await openTab('History')

    expect(screen.getByText('5BAA61E4')).toBeOnTheScreen()
  })
})
