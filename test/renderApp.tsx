import { act, fireEvent, render, screen } from '@testing-library/react-native'
import type { Seed } from '../dev/stand-ins/sampleRecords'
import { App } from '../src/App'
import { createStores } from '../src/stores/createStores'
import { createTestDevice, type TestDevice } from './createTestDevice'

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Starts the app with new stores, as after a restart of the process. */
export async function launchApp(device: TestDevice) {
  if (!('isDetached' in screen)) screen.unmount()
  device.stores = createStores(device.services)
  render(<App services={device.services} stores={device.stores} />)
  await advanceTime(200)
}

export async function renderApp(...seeds: Seed[]) {
  const device = await createTestDevice(...seeds)
  await launchApp(device)
  return device
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }))
  await advanceTime(50)
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name)
}

export function openTab(name: string) {
  return pressControl('tab', name)
}

export async function emitEvent(
  device: TestDevice,
  ...event: Parameters<TestDevice['emitEvent']>
) {
  await act(async () => device.emitEvent(...event))
  await advanceTime(50)
}

export function enterPassword(password: string) {
  fireEvent.changeText(screen.getByTestId('password-field'), password)
}

export async function submitPassword(password: string) {
  enterPassword(password)
  await pressButton('Check')
}

export async function submitEmail(address: string) {
  await pressControl('radio', 'Email')
  fireEvent.changeText(screen.getByTestId('email-field'), address)
  await pressButton('Check email')
}
