import { format } from 'date-fns/format'
import { formatTime } from '../dates'

export const TIME_OF_DAY_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/

/** Returns the local time of `date` as "HH:mm", which sorts as text. */
export function getTimeOfDay(date: Date): string {
  return format(date, 'HH:mm')
}

/** Returns a copy of `date` at the local "HH:mm" time `timeOfDay`. */
export function applyTimeOfDay(date: Date, timeOfDay: string): Date {
  const [hours, minutes] = timeOfDay.split(':')
  const result = new Date(date)
  result.setHours(Number(hours), Number(minutes), 0, 0)
  return result
}

/** Places `timeOfDay` on a fixed date that has no daylight-saving change. */
export function parseTimeOfDay(timeOfDay: string): Date {
  return applyTimeOfDay(new Date(2026, 0, 15), timeOfDay)
}

export function formatTimeOfDay(timeOfDay: string): string {
  return formatTime(parseTimeOfDay(timeOfDay))
}
