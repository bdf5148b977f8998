import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { isSameYear } from 'date-fns/isSameYear'
import { parseISO } from 'date-fns/parseISO'

const FULL_DATE_FORMAT = 'MMMM d, yyyy'

/** Returns the local calendar date of `time` as "YYYY-MM-DD". */
export function getLocalDate(time: Date): string {
  return format(time, 'yyyy-MM-dd')
}

/** A missing `timestamp`, or one far in the future, also counts as stale. */
export function isStale(
  timestamp: string | null,
  maxAgeMs: number,
  now: Date
): boolean {
  return (
    timestamp === null ||
    Math.abs(now.getTime() - Date.parse(timestamp)) >= maxAgeMs
  )
}

/** Formats a "YYYY-MM-DD" date, which is the same in every time zone. */
export function formatCalendarDate(calendarDate: string): string {
  return format(parseISO(calendarDate), FULL_DATE_FORMAT)
}

/** Uses the 12-hour or 24-hour clock of the device's locale. */
export function formatTime(time: Date): string {
  return time.toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit'
  })
}

export function formatDay(time: Date, today: Date): string {
  const ageInDays = differenceInCalendarDays(today, time)
  if (ageInDays === 0) return 'Today'
  if (ageInDays === 1) return 'Yesterday'
  return format(time, isSameYear(time, today) ? 'MMMM d' : FULL_DATE_FORMAT)
}

export function formatDayAndTime(time: Date, today: Date): string {
  return `${formatDay(time, today)}, ${formatTime(time)}`
}
