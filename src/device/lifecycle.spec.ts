import { AppState } from 'react-native'
import { appStateLifecycle } from './lifecycle'

const addEventListener = jest.mocked(AppState.addEventListener)

beforeEach(() => jest.clearAllMocks())

test.each([
  ['active', ['foreground']],
  ['background', ['background']],
  ['inactive', []]
] as const)('maps the app state %p to %p', (appState, expectedEvents) => {
  const events: string[] = []
  appStateLifecycle.subscribe('foreground', () => events.push('foreground'))
  appStateLifecycle.subscribe('background', () => events.push('background'))

  addEventListener.mock.calls.forEach(([, listener]) => listener(appState))

  expect(events).toEqual(expectedEvents)
})
