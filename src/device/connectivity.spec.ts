import NetInfo, { type NetInfoState } from '@react-native-community/netinfo'
import { createConnectivity } from './connectivity'

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn()
}))

const { configure, addEventListener } = jest.mocked(NetInfo)

function emitState(isConnected: boolean | null) {
  addEventListener.mock.lastCall?.[0]({ isConnected } as NetInfoState)
}

beforeEach(() => jest.clearAllMocks())

test('disables the reachability request before it subscribes', () => {
  createConnectivity()

  expect(configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false)
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    addEventListener.mock.invocationCallOrder[0]!
  )
})

test.each([
  [true, true],
  [null, true],
  [false, false]
])('maps isConnected %p to isOnline %p', (isConnected, expected) => {
  const connectivity = createConnectivity()

  emitState(isConnected)

  expect(connectivity.isOnline()).toBe(expected)
})

test('notifies a listener only when isOnline changes', () => {
  const listener = jest.fn()
  createConnectivity().subscribe(listener)

  emitState(true)
  emitState(false)
  emitState(false)

  expect(listener).toHaveBeenCalledTimes(1)
})
