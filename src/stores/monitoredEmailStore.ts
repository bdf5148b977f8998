import { compareText } from '../lib/compareText'
import {
  monitoredEmailSchema,
  type MonitoredEmail
} from '../lib/email/monitoredEmail'
import {
  createCollectionStore,
  type CollectionStore
} from './persistence/collectionStore'
import type { EnqueueWrite } from './persistence/writeQueue'

export function createMonitoredEmailStore(
  enqueueWrite: EnqueueWrite
): CollectionStore<MonitoredEmail> {
  return createCollectionStore(enqueueWrite, {
    keyPrefix: 'monitoredEmail/',
    schema: monitoredEmailSchema,
    compareItems: (left, right) => compareText(left.address, right.address)
  })
}
