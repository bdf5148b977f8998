import {
  findByTestId,
  launchApp,
  pressButton,
  pressButtonWithText,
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

  test('copies a generated password through the password clipboard', async () => {
    await launchApp(host)
    await pressButton(host, 'tab-generate')

    await pressButtonWithText(host, 'Copy')

    const password = await readGeneratedPassword(host)
    expect(host.modules.PasswordClipboard.copyPassword).toHaveBeenCalledWith(
      password
    )
  })

  test('checks an email address', async () => {
    await launchApp(host)
    await pressButtonWithText(host, 'Email')
    await typeText(host, 'email-field', 'name@example.com')

    host.fabric.dispatchEvent(
      await findByTestId(host, 'email-field'),
      'topSubmitEditing'
    )

    await waitForText(host, 'October 4, 2013')
    expect(host.requests).toMatchObject([
      { method: 'POST', body: '{"address":"name@example.com"}' }
    ])
  })

  test('verifies a payment that cleared while the app was closed', async () => {
    host.unfinishedTransactions.push({
      id: 'transaction1',
      transactionId: 'transaction1',
      productId: 'pro',
      purchaseState: 'purchased',
      purchaseToken: 'token1',
      store: platform === 'ios' ? 'apple' : 'google',
      transactionDate: Date.now(),
      quantity: 1,
      isAutoRenewing: false
    })

    await launchApp(host)

    await waitUntil(host, 'a stored Pro entitlement', () =>
      [...host.storedValues.values()].join().includes('"isPro":true')
    )
    expect(host.requests).toMatchObject([
      { body: JSON.stringify({ platform, token: 'token1' }) }
    ])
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

  test('shows the price from the store in the upgrade sheet', async () => {
    await launchApp(host)
    await pressButton(host, 'tab-generate')

    await pressButtonWithText(host, 'Memorable')

    await expect(waitForText(host, 'Buy for $4.99')).resolves.toBe(true)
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
