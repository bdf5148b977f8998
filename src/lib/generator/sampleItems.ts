import type { RandomSource } from '../../services/randomSource'

const UINT32_VALUE_COUNT = 2 ** 32

/** Draws `count` items independently and uniformly, by rejection sampling. */
export function sampleItems(
  items: string[],
  count: number,
  randomSource: RandomSource
): string[] {
  if (items.length === 0) throw new RangeError('items must not be empty')

  // Values from the limit upward would favor the first items (modulo bias).
  const rejectionLimit =
    UINT32_VALUE_COUNT - (UINT32_VALUE_COUNT % items.length)
  const samples: string[] = []
  while (samples.length < count) {
    // One batch, because each call of the source is a native call.
    const values = new Uint32Array(count - samples.length)
    randomSource.fillRandomValues(values)
    for (const value of values) {
      if (value < rejectionLimit) samples.push(items[value % items.length]!)
    }
  }
  return samples
}
