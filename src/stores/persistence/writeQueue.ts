import type { Storage } from '../../services/storage'

type Write = (storage: Storage) => Promise<void>

/** Resolves when `write` was attempted. It never rejects. */
export type EnqueueWrite = (write: Write) => Promise<void>

/**
 * Runs writes in order. A failed write calls `onWriteFailure` and stays at the
 * head of the queue, so the next write retries it.
 */
export function createWriteQueue(
  storage: Storage,
  onWriteFailure: () => void
): EnqueueWrite {
  const pendingWrites: Write[] = []
  let lastFlush = Promise.resolve()

  async function flushWrites(): Promise<void> {
    try {
      while (pendingWrites[0]) {
        await pendingWrites[0](storage)
        pendingWrites.shift()
      }
    } catch {
      onWriteFailure()
    }
  }

  return (write) => {
    pendingWrites.push(write)
    lastFlush = lastFlush.then(flushWrites)
    return lastFlush
  }
}
