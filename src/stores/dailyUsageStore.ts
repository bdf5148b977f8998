import * as z from 'zod'
import type { DailyUsage } from '../lib/pro/dailyLimit'
import { createValueStore, type ValueStore } from './persistence/valueStore'
import type { EnqueueWrite } from './persistence/writeQueue'

export function createDailyUsageStore(
  enqueueWrite: EnqueueWrite
): ValueStore<DailyUsage> {
  return createValueStore(enqueueWrite, {
    key: 'dailyUsage',
    schema: z.object({
      dateLocal: z.iso.date(),
      passwordChecks: z.int().min(0)
    }),
    defaultValue: { dateLocal: '1970-01-01', passwordChecks: 0 }
  })
}
