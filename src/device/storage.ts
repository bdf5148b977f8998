import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import type { Storage } from '../services/storage'

const DATABASE_NAME = 'leaklight'
// Each key is one SQL variable, and SQLite allows 999 before Android 12.
const MAX_KEYS_PER_QUERY = 500

function splitIntoChunks(keys: string[]): string[][] {
  const chunks: string[][] = []
  for (let index = 0; index < keys.length; index += MAX_KEYS_PER_QUERY) {
    chunks.push(keys.slice(index, index + MAX_KEYS_PER_QUERY))
  }
  return chunks
}

export function createStorage(): Storage {
  const database = createAsyncStorage(DATABASE_NAME)
  return {
    readAllValues: async () => {
      const values = new Map<string, string>()
      for (const chunk of splitIntoChunks(await database.getAllKeys())) {
        const chunkValues = await database.getMany(chunk)
        for (const [key, value] of Object.entries(chunkValues)) {
          if (value !== null) values.set(key, value)
        }
      }
      return values
    },
    writeValue: (key, value) => database.setItem(key, value),
    removeValues: async (keys) => {
      for (const chunk of splitIntoChunks(keys)) {
        await database.removeMany(chunk)
      }
    }
  }
}
