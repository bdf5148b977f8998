import { SAMPLE_TIME } from '../dev/stand-ins/sampleTime'

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)

// The real sheet needs native layout. The Playwright tests cover it.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock')
}))

beforeEach(() => {
  jest.useFakeTimers({
    now: SAMPLE_TIME,
    doNotFake: ['nextTick', 'queueMicrotask']
  })
})
