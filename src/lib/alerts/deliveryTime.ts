import { addDays } from 'date-fns/addDays'
import { startOfWeek } from 'date-fns/startOfWeek'
import { applyTimeOfDay, getTimeOfDay } from './timeOfDay'

export const REMINDER_TIME_OF_DAY = '10:00'

/** `quietStart` is inclusive and `quietEnd` is exclusive; both are "HH:mm". */
type QuietHours = {
  quietEnabled: boolean
  quietStart: string
  quietEnd: string
}

function isInQuietHours(
  timeOfDay: string,
  { quietEnabled, quietStart, quietEnd }: QuietHours
): boolean {
  if (!quietEnabled) return false
  const crossesMidnight = quietStart > quietEnd
  return crossesMidnight
    ? timeOfDay >= quietStart || timeOfDay < quietEnd
    : timeOfDay >= quietStart && timeOfDay < quietEnd
}

/** Returns `time`, or the end of the quiet hours that contain it. */
export function computeDeliveryTime(time: Date, quietHours: QuietHours): Date {
  const timeOfDay = getTimeOfDay(time)
  if (!isInQuietHours(timeOfDay, quietHours)) return time

  const deliveryDay = timeOfDay < quietHours.quietEnd ? time : addDays(time, 1)
  return applyTimeOfDay(deliveryDay, quietHours.quietEnd)
}

/** Returns the next Sunday reminder, deferred by `quietHours`. */
export function computeNextReminderTime(
  now: Date,
  quietHours: QuietHours
): Date {
  const sunday = applyTimeOfDay(
    startOfWeek(now, { weekStartsOn: 0 }),
    REMINDER_TIME_OF_DAY
  )
  const thisWeekTime = computeDeliveryTime(sunday, quietHours)
  return thisWeekTime > now
    ? thisWeekTime
    : computeDeliveryTime(addDays(sunday, 7), quietHours)
}
