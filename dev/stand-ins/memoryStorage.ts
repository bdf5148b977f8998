import type { Storage } from '../../src/services/storage'

export function createMemoryStorage(): Storage {
  const values = new Map<string, string>()
  return {
    readAllValues: async () => new Map(values),
    writeValue: async (key, value) => {
      values.set(key, value)
    },
    removeValues: async (keys) => keys.forEach((key) => values.delete(key))
  }
}
