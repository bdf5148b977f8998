import * as z from 'zod'
import { TIME_OF_DAY_PATTERN } from '../lib/alerts/timeOfDay'
import { createValueStore, type ValueStore } from './persistence/valueStore'
import type { EnqueueWrite } from './persistence/writeQueue'

const notificationPrefsSchema = z.object({
  newBreach: z.boolean(),
  weeklyReminder: z.boolean(),
  quietEnabled: z.boolean(),
  quietStart: z.string().regex(TIME_OF_DAY_PATTERN),
  quietEnd: z.string().regex(TIME_OF_DAY_PATTERN)
})

export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>

export function createNotificationPrefsStore(
  enqueueWrite: EnqueueWrite
): ValueStore<NotificationPrefs> {
  return createValueStore(enqueueWrite, {
    key: 'notificationPrefs',
    schema: notificationPrefsSchema,
    defaultValue: {
      newBreach: true,
      weeklyReminder: false,
      quietEnabled: false,
      quietStart: '22:00',
      quietEnd: '07:00'
    }
  })
}
