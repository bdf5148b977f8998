import { createHash } from 'node:crypto'
import type { RandomSource } from '../src/services/randomSource'

export function createSeededRandomSource(seed = 1): RandomSource {
  let callCount = 0
  return {
    fillRandomValues(values) {
      const bytes = createHash('shake128', { outputLength: values.byteLength })
        .update(`${seed}:${callCount++}`)
        .digest()
      new Uint8Array(values.buffer).set(bytes)
    }
  }
}
