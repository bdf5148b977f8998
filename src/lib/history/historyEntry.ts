import * as z from 'zod'

export const historyEntrySchema = z.object({
  id: z.string(),
  hashHex: z.string().regex(/^[0-9A-F]{40}$/),
  status: z.enum(['safe', 'compromised']),
  breachCount: z.int().min(0),
  score: z.int().min(0).max(100),
  checkedAt: z.iso.datetime()
})

export type HistoryEntry = z.infer<typeof historyEntrySchema>
export type CheckStatus = HistoryEntry['status']
