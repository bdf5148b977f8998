import {
  findByTestId,
  launchApp,
  pressButton,
  typeText,
  waitForText,
  waitUntil
} from './appDriver'
import { createHost, type Host } from './host/createHost'
import { getTextContent } from './host/fabric'
import { API_URL, PLATFORMS } from './releaseBundle'

async function checkPassword(host: Host) {
  await typeText(host, 'password-field', 'password')
  await pressButton(host, 'check-password-button')
  await waitForText(host, 'Found in 3,861,493 breaches')
}

async function readGeneratedPassword(host: Host) {
  return getTextContent([await findByTestId(host, 'generated-password')])
}

describe.each(PLATFORMS)('the %s release bundle', (platform) => {
  let host: Host

  beforeEach(() => {
    host = createHost(platform)
  })
  afterEach(() => host.stopTimers())

  test('checks a password with one request that holds only the prefix', async () => {
    await launchApp(host)

    await checkPassword(host)

    expect(host.requests).toEqual([
      {
        method: 'GET',
        url: `${API_URL}/range/5BAA6`,
        headers: { 'add-padding': 'true' }
      }
    ])
  })

  test('stores the hash of a checked password', async () => {
    await launchApp(host)

    await checkPassword(host)

    expect([...host.storedValues.values()].join()).toContain(
      '5BAA61E4C9B93F3F0682250B6CF8331B7EE68FD8'
    )
  })

  test('generates a password from the native random source', async () => {
    await launchApp(host)

    await pressButton(host, 'tab-generate')

    expect(await readGeneratedPassword(host)).toHaveLength(16)
    expect(host.modules.RNGetRandomValues.getRandomBase64).toHaveBeenCalled()
  })

  test('lists a check in History', async () => {
    await launchApp(host)
    await checkPassword(host)
    expect(host.fabric.getText()).not.toContain('5BAA61E4')

    await pressButton(host, 'tab-history')

    await expect(waitForText(host, '5BAA61E4')).resolves.toBe(true)
  })

  test('opens Settings', async () => {
    await launchApp(host)

    await pressButton(host, 'tab-settings')

    await expect(waitForText(host, 'How your privacy works')).resolves.toBe(
      true
    )
  })

  test('opens Generate when a widget link launches the app', async () => {
    host.modules.LinkingManager.getInitialURL.mockResolvedValue(
      'leaklight://generate'
    )

    await launchApp(host)

    expect(await readGeneratedPassword(host)).toHaveLength(16)
  })

  test('opens Generate when an alert action launches the app', async () => {
    host.modules.NotifeeApiModule.getInitialNotification.mockResolvedValue({
      notification: { id: 'alert1', data: { emailId: 'email1' } },
      pressAction: { id: 'generatePassword' }
    })

    await launchApp(host)

    expect(await readGeneratedPassword(host)).toHaveLength(16)
  })

  test('updates the widgets in a background task, with no screen mounted', async () => {
    const { AndroidWidget, RNBackgroundFetch, WidgetStoreIOS } = host.modules
    const updateWidget =
      platform === 'ios'
        ? WidgetStoreIOS.saveSnapshot
        : AndroidWidget.drawWidgetById
    host.loadBundle()

    host.emitDeviceEvent('fetch', { taskId: 'task1', timeout: false })
    await waitUntil(
      host,
      'the task to finish',
      () => RNBackgroundFetch.finish.mock.lastCall
    )

    expect(JSON.stringify(updateWidget.mock.calls)).toContain('Unlock with Pro')
  })

  test('keeps console output out of the system log', async () => {
    await launchApp(host)
    await checkPassword(host)

    host.globals.console.warn('a library warning')
    host.globals.console.error('a library error')

    expect([...host.systemLog, ...host.exceptions]).toEqual([])
  })
})
