import { formatCalendarDate, formatDay, getLocalDate } from './dates'

test('does not shift a calendar date in a zone west of UTC', () => {
  expect(formatCalendarDate('2013-10-04')).toBe('October 4, 2013')
})

test('uses the local date when UTC is already in the next day', () => {
  expect(getLocalDate(new Date('2027-01-10T03:00Z'))).toBe('2027-01-09')
})

test.each([
  ['2027-01-09T00:00', 'Today'],
  ['2027-01-08T23:59', 'Yesterday'],
  ['2027-01-04T12:00', 'January 4'],
  ['2026-12-28T12:00', 'December 28, 2026']
])('formats the day of %s as %s', (time, expectedText) => {
  expect(formatDay(new Date(time), new Date('2027-01-09T00:00'))).toBe(
    expectedText
  )
})
