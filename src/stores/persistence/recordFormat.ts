import type { ZodType } from 'zod'

const FORMAT_VERSION = 1

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data })
}

/** Returns null for invalid JSON, another format version or invalid data. */
export function parseRecord<Data>(
  storedValue: string,
  schema: ZodType<Data>
): Data | null {
  try {
    const { version, data } = JSON.parse(storedValue)
    return version === FORMAT_VERSION ? schema.parse(data) : null
  } catch {
    return null
  }
}
