import type { RandomSource } from '../services/randomSource'

// On a phone, polyfills.ts installs this global. That polyfill falls back to
// Math.random only in a debug build on the legacy bridge, and the app is always
// bridgeless. Without the global, fillRandomValues throws.
declare const crypto: {
  getRandomValues: (values: Uint32Array<ArrayBuffer>) => unknown
}

export const secureRandomSource: RandomSource = {
  fillRandomValues: (values) => {
    crypto.getRandomValues(values)
  }
}
