import { sampleItems } from './sampleItems'

const DIGITS = Array.from('0123456789')
// The largest multiple of 10 that is at most 2^32.
const REJECTION_LIMIT = 4_294_967_290

function createFixedSource(...sequence) {
  return {
    fillRandomValues: (values) => values.set(sequence.splice(0, values.length))
  }
}

test('accepts the last value under the rejection limit', () => {
  expect(
    sampleItems(DIGITS, 1, createFixedSource(REJECTION_LIMIT - 1))
  ).toEqual(['9'])
})

test.each([REJECTION_LIMIT, 2 ** 32 - 1])(
  'rejects %i and draws again',
  (value) => {
    expect(sampleItems(DIGITS, 1, createFixedSource(value, 3))).toEqual(['3'])
  }
)

test('rejects no value if the item count divides 2^32', () => {
  expect(sampleItems(['a', 'b'], 1, createFixedSource(2 ** 32 - 1))).toEqual([
    'b'
  ])
})

test('throws for an empty list', () => {
  expect(() => sampleItems([], 1, createFixedSource())).toThrow(
    'items must not be empty'
  )
})
