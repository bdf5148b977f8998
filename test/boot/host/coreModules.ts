export const WINDOW_SIZE = { width: 390, height: 844 }

/** React Native's own native modules, apart from networking. */
export function createCoreModules(reportException: (message: string) => void) {
  const display = { ...WINDOW_SIZE, scale: 1, fontScale: 1 }
  const linking = { getInitialURL: jest.fn().mockResolvedValue(null) }

  return {
    AppState: { getConstants: () => ({ initialAppState: 'active' }) },
    DeviceInfo: {
      getConstants: () => ({ Dimensions: { window: display, screen: display } })
    },
    ExceptionsManager: {
      reportException: ({ message }: { message: string }) =>
        reportException(message)
    },
    IntentAndroid: linking,
    LinkingManager: linking,
    NativeDOMCxx: {
      getBoundingClientRect: () => [0, 0, WINDOW_SIZE.width, WINDOW_SIZE.height]
    },
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: { now: () => performance.now(), timeOrigin: () => 0 },
    PlatformConstants: {
      getConstants: () => ({
        osVersion: '18.0',
        Version: 36,
        reactNativeVersion: { major: 0, minor: 86, patch: 3 }
      })
    },
    SourceCode: { getConstants: () => ({ scriptURL: 'file:///main.jsbundle' }) }
  }
}
