import { readFileSync } from 'node:fs'
import vm from 'node:vm'
import { getBundlePath, type Platform } from '../releaseBundle'
import { createCoreModules } from './coreModules'
import { createFabric } from './fabric'
import { createLibraryModules } from './libraryModules'
import { createNativeObject } from './nativeObject'
import { createNetworking } from './networking'
import { createTimers } from './timers'

// A new context already lacks the web APIs, such as TextDecoder, structuredClone
// and AbortSignal.timeout. These are the V8 built-ins to remove as well.
const APIS_MISSING_FROM_HERMES = [
  'Array.fromAsync',
  'Array.prototype.toSorted',
  'Atomics',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Map.groupBy',
  'Object.groupBy',
  'SharedArrayBuffer',
  'WebAssembly'
]

/** An empty JavaScript context with fakes for what native code provides. */
export function createHost(platform: Platform) {
  const globals = vm.createContext()
  const exceptions: string[] = []
  const systemLog: string[] = []

  function emitDeviceEvent(name: string, payload: unknown) {
    globals.__rctDeviceEventEmitter.emit(name, payload)
  }

  const fabric = createFabric()
  const timers = createTimers()
  const networking = createNetworking(platform, emitDeviceEvent)
  const libraries = createLibraryModules(platform, globals)
  const modules = {
    ...createCoreModules((message) => exceptions.push(message)),
    ...networking.modules,
    ...libraries.modules
  }

  Object.assign(globals, timers.globals, {
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule: () => undefined,
    __nativeComponentRegistry__hasComponent: () => true,
    __reanimatedModuleProxy: createNativeObject({}, () => ({})),
    __workletsModuleProxy: createNativeObject({}, () => ({})),
    nativeFabricUIManager: fabric.uiManager,
    nativeLoggingHook: (message: string) => systemLog.push(message),
    nativeModuleProxy: new Proxy(modules, {
      get: (target, name) =>
        createNativeObject({
          getConstants: () => ({}),
          ...Reflect.get(target, name)
        })
    })
  })
  for (const api of APIS_MISSING_FROM_HERMES) {
    vm.runInContext(`delete globalThis.${api}`, globals)
  }

  function loadBundle() {
    const filename = getBundlePath(platform)
    vm.runInContext(readFileSync(filename, 'utf8'), globals, { filename })
  }

  return {
    emitDeviceEvent,
    exceptions,
    fabric,
    globals,
    loadBundle,
    modules,
    requests: networking.requests,
    stopTimers: timers.stopTimers,
    storedValues: libraries.storedValues,
    systemLog,
    unfinishedTransactions: libraries.unfinishedTransactions
  }
}

export type Host = ReturnType<typeof createHost>
