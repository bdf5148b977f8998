import { createStorage } from './storage'

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => mockCreateDatabase()
}))

function mockCreateDatabase() {
  const rows = new Map<string, string>()
  function checkVariableLimit(keys: string[]) {
    if (keys.length > 999) throw new Error('too many SQL variables')
  }
  return {
    getAllKeys: async () => [...rows.keys()],
    setItem: async (key: string, value: string) => rows.set(key, value),
    getMany: async (keys: string[]) => {
      checkVariableLimit(keys)
      return Object.fromEntries(keys.map((key) => [key, rows.get(key)]))
    },
    removeMany: async (keys: string[]) => {
      checkVariableLimit(keys)
      keys.forEach((key) => rows.delete(key))
    }
  }
}

const keys = Array.from({ length: 10_001 }, (_, index) => `key${index}`)

async function createFilledStorage() {
  const storage = createStorage()
  await Promise.all(keys.map((key) => storage.writeValue(key, `${key} value`)))
  return storage
}

test('reads more keys than one SQL query can bind', async () => {
  const storage = await createFilledStorage()

  const values = await storage.readAllValues()

  expect([...values]).toEqual(keys.map((key) => [key, `${key} value`]))
})

test('removes more keys than one SQL query can bind', async () => {
  const storage = await createFilledStorage()

  await storage.removeValues(keys.slice(1))

  expect([...(await storage.readAllValues()).keys()]).toEqual(['key0'])
})
