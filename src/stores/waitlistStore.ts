import * as z from 'zod'
import { createValueStore, type ValueStore } from './persistence/valueStore'
import type { EnqueueWrite } from './persistence/writeQueue'

const waitlistSignupSchema = z.object({
  joined: z.boolean(),
  joinedAt: z.iso.datetime().nullable(),
  hasSeenNotice: z.boolean()
})

type WaitlistSignup = z.infer<typeof waitlistSignupSchema>

export function createWaitlistStore(
  enqueueWrite: EnqueueWrite
): ValueStore<WaitlistSignup> {
  return createValueStore(enqueueWrite, {
    key: 'waitlist',
    schema: waitlistSignupSchema,
    defaultValue: { joined: false, joinedAt: null, hasSeenNotice: false }
  })
}
