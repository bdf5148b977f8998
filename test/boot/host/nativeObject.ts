/** Returns `implementation`, with `defaultMethod` for each method that it lacks. */
export function createNativeObject(
  implementation: object,
  defaultMethod: () => unknown = () => undefined
) {
  return new Proxy(implementation, {
    get: (target, key) => {
      if (key in target) return Reflect.get(target, key)
      // These keys probe for a promise, an ES module or a protocol.
      const isProbe =
        key === 'then' || key === '__esModule' || typeof key === 'symbol'
      return isProbe ? undefined : defaultMethod
    }
  })
}
