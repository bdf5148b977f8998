const resolveForReactNative = require('@react-native/jest-preset/jest/resolver')
const resolveForReanimated = require('react-native-reanimated/jest/resolver')

// Jest accepts one resolver, and both libraries ship their own.
module.exports = function resolveModule(request, options) {
  const { defaultResolver } = options
  return resolveForReanimated(request, {
    ...options,
    defaultResolver: (nextRequest, nextOptions) =>
      resolveForReactNative(nextRequest, { ...nextOptions, defaultResolver })
  })
}
