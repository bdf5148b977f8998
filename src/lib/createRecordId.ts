import type { RandomSource } from '../services/randomSource'

/**
 * Returns 128 random bits in hexadecimal. IDs appear in notifications and
 * navigation state, so they must not derive from a hash or an address.
 */
export function createRecordId(randomSource: RandomSource): string {
  const values = new Uint32Array(4)
  randomSource.fillRandomValues(values)
  return Array.from(values, (value) =>
    value.toString(16).padStart(8, '0')
  ).join('')
}
