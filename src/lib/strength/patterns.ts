const MIN_SEQUENCE_LENGTH = 3
const SEQUENCE_SOURCES = [
  'abcdefghijklmnopqrstuvwxyz',
  '0123456789',
  '1234567890',
  'qwertyuiop',
  'asdfghjkl',
  'zxcvbnm'
]
const SEQUENCES = new Set(
  SEQUENCE_SOURCES.flatMap((source) => [source, reverseText(source)]).flatMap(
    listSubsequences
  )
)

const REPEAT_PATTERN = /(.)\1{2,}/gu
// The 32-character bound keeps matching linear. One longer block already
// reaches the maximum entropy bonus.
const REPEATED_BLOCK_PATTERN = /(.{2,32})\1+/gu

function reverseText(text: string): string {
  return Array.from(text).reverse().join('')
}

function listSubsequences(source: string): string[] {
  const subsequences: string[] = []
  for (let start = 0; start < source.length; start++) {
    for (let end = start + MIN_SEQUENCE_LENGTH; end <= source.length; end++) {
      subsequences.push(source.slice(start, end))
    }
  }
  return subsequences
}

/** Returns each maximal run along the alphabet, digits or a keyboard row. */
export function findSequences(password: string): string[] {
  const text = password.toLowerCase()
  const sequences: string[] = []
  let start = 0
  while (start + MIN_SEQUENCE_LENGTH <= text.length) {
    let end = start + MIN_SEQUENCE_LENGTH - 1
    while (end < text.length && SEQUENCES.has(text.slice(start, end + 1))) end++
    if (end - start >= MIN_SEQUENCE_LENGTH)
      sequences.push(text.slice(start, end))
    // The last character may also start the next run, as in "abcba".
    start = end - 1
  }
  return sequences
}

/** Counts the runs of 3 or more of one character. */
export function countRepeats(password: string): number {
  return password.match(REPEAT_PATTERN)?.length ?? 0
}

/** Returns the shortest block that forms all of `password` by repetition. */
export function findRepeatedBlock(password: string): string {
  const blockLength = (password + password).indexOf(password, 1)
  return password.slice(0, blockLength)
}

/** Reduces "xAa1!Aa1!y" to "xAa1!y". A run of one character is not a block. */
export function collapseRepeatedBlocks(password: string): string {
  const collapsed = password.replace(
    REPEATED_BLOCK_PATTERN,
    (match, block: string) => (new Set(block).size > 1 ? block : match)
  )
  return collapsed === password ? password : collapseRepeatedBlocks(collapsed)
}

/** Counts the code points of `text`, with each repeat or sequence as one. */
export function computeEffectiveLength(text: string): number {
  const withoutRepeats = text.replace(REPEAT_PATTERN, '$1')
  return findSequences(text).reduce(
    (length, sequence) => length - (sequence.length - 1),
    Array.from(withoutRepeats).length
  )
}
