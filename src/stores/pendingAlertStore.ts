import * as z from 'zod'
import { compareText } from '../lib/compareText'
import {
  createCollectionStore,
  type CollectionStore
} from './persistence/collectionStore'
import type { EnqueueWrite } from './persistence/writeQueue'

const pendingAlertSchema = z.object({
  id: z.string(),
  emailId: z.string(),
  breachName: z.string(),
  breachTitle: z.string(),
  createdAt: z.iso.datetime(),
  deliverAfter: z.iso.datetime(),
  /** True once the system has accepted the notification. */
  isScheduled: z.boolean()
})

export type PendingAlert = z.infer<typeof pendingAlertSchema>

export function createPendingAlertStore(
  enqueueWrite: EnqueueWrite
): CollectionStore<PendingAlert> {
  return createCollectionStore(enqueueWrite, {
    keyPrefix: 'pendingAlert/',
    schema: pendingAlertSchema,
    compareItems: (left, right) => compareText(left.createdAt, right.createdAt)
  })
}
