import { EventEmitter } from 'node:events'
import { View } from 'react-native'
import { createFakeBilling } from '../dev/stand-ins/fakeBilling'
import { createMemoryStorage } from '../dev/stand-ins/memoryStorage'
import { createSampleResponse } from '../dev/stand-ins/sampleApi'
import type { Seed } from '../dev/stand-ins/sampleRecords'
import { createApiClient } from '../src/api/createApiClient'
import { createStores } from '../src/stores/createStores'
import { createFakeNotifications } from './fakeNotifications'
import { createSeededRandomSource } from './seededRandomSource'

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>

/** An `AppContext` on stand-ins, with the controls of the device around it. */
export async function createTestDevice(...seeds: Seed[]) {
  const events = new EventEmitter().setMaxListeners(0)
  // Jest's fake timers drive this clock.
  const clock = { getCurrentTime: () => new Date() }
  const fetch = jest.fn(async (request: Request) =>
    createSampleResponse(request, clock)
  )
  let isOnline = true

  function subscribe(event, listener) {
    events.on(event, listener)
    return () => {
      events.off(event, listener)
    }
  }

  const services = {
    api: createApiClient({ baseUrl: 'https://api.test', fetch }),
    billing: {
      ...createFakeBilling(createMemoryStorage()),
      subscribeToPurchases: (listener) => subscribe('purchase', listener)
    },
    clipboard: { copyText: jest.fn(), copyPassword: jest.fn() },
    clock,
    connectivity: {
      isOnline: () => isOnline,
      subscribe: (listener) => subscribe('connectivity', listener)
    },
    haptics: { playFeedback: jest.fn() },
    lifecycle: { subscribe },
    links: { openUrl: jest.fn(async () => true) },
    notifications: createFakeNotifications(clock),
    randomSource: createSeededRandomSource(),
    storage: createMemoryStorage(),
    supportAddress: 'support@example.com',
    timePicker: { Dialog: (props) => <View testID="time-picker" {...props} /> },
    widgets: { showSnapshot: jest.fn(async () => undefined) }
  }

  const device = {
    services,
    stores: createStores(services),
    fetch,
    emitEvent: (event: 'foreground' | 'background' | 'purchase', payload?) =>
      events.emit(event, payload),
    listRequestUrls: () => fetch.mock.calls.map(([request]) => request.url),
    setOnline(value: boolean) {
      isOnline = value
      events.emit('connectivity')
    },
    /** Keeps only what the storage and the system hold. */
    async restartProcess() {
      device.stores = createStores(services)
      await device.stores.waitForHydration()
    },
    /** Holds the next response until the returned function is called. */
    deferResponse() {
      let sendResponse
      const gate = new Promise((resolve) => {
        sendResponse = resolve
      })
      fetch.mockImplementationOnce(
        async (request) => (await gate) ?? createSampleResponse(request, clock)
      )
      return sendResponse
    }
  }
  for (const applySeed of seeds) await applySeed(device.stores)
  return device
}
