import { setTimeout as sleep } from 'node:timers/promises'
import { name as appName } from '../../app.json'
import { WINDOW_SIZE } from './host/coreModules'
import type { Host } from './host/createHost'
import { getTextContent } from './host/fabric'

const WAIT_TIMEOUT_MS = 30_000
const POLL_INTERVAL_MS = 20

/** Polls until `getValue` is truthy. Throws if the app reports an exception. */
export async function waitUntil<Value>(
  host: Host,
  description: string,
  getValue: () => Value | undefined
) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS
  while (Date.now() < deadline) {
    await sleep(POLL_INTERVAL_MS)
    if (host.exceptions.length > 0) throw new Error(host.exceptions.join('\n'))
    const value = getValue()
    if (value) return value
  }
  throw new Error(
    `timed out waiting for ${description}; rendered text: ${host.fabric.getText()}`
  )
}

export function waitForText(host: Host, text: string) {
  return waitUntil(host, `text "${text}"`, () =>
    host.fabric.getText().includes(text)
  )
}

export function findByTestId(host: Host, testId: string) {
  return waitUntil(host, `testID ${testId}`, () =>
    host.fabric.findNode(({ props }) => props.testID === testId)
  )
}

export async function pressButton(host: Host, testId: string) {
  host.fabric.dispatchEvent(await findByTestId(host, testId), 'topClick')
}

export async function pressButtonWithText(host: Host, text: string) {
  const button = await waitUntil(host, `button "${text}"`, () =>
    host.fabric.findNode(
      (node) =>
        node.props.accessible === true && getTextContent([node]) === text
    )
  )
  host.fabric.dispatchEvent(button, 'topClick')
}

export async function typeText(host: Host, testId: string, text: string) {
  const field = await findByTestId(host, testId)
  host.fabric.dispatchEvent(field, 'topChange', { text, eventCount: 1 })
}

export async function launchApp(host: Host) {
  host.loadBundle()
  host.globals.RN$AppRegistry.runApplication(appName, {
    rootTag: 1,
    initialProps: {},
    fabric: true
  })

  // The provider renders its children only after the first insets event.
  const safeAreaProvider = await waitUntil(host, 'RNCSafeAreaProvider', () =>
    host.fabric.findNode(({ viewName }) => viewName === 'RNCSafeAreaProvider')
  )
  host.fabric.dispatchEvent(safeAreaProvider, 'topInsetsChange', {
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
    frame: { x: 0, y: 0, ...WINDOW_SIZE }
  })
}
