import { insertDayHeadings } from './historyList'

test('inserts one heading before each group of local days', () => {
  const [today, lateYesterday, earlyYesterday, earlier] = [
    '2027-01-09T00:00',
    '2027-01-08T23:59',
    '2027-01-08T00:00',
    '2027-01-07T23:59'
  ].map((time) => ({ checkedAt: new Date(time).toISOString() }))

  const items = insertDayHeadings(
    [today, lateYesterday, earlyYesterday, earlier],
    new Date('2027-01-09T00:00')
  )

  expect(items).toEqual([
    'Today',
    today,
    'Yesterday',
    lateYesterday,
    earlyYesterday,
    'Earlier',
    earlier
  ])
})

test.each([
  ['2027-01-09T12:00', 'Today'],
  ['2027-01-08T12:00', 'Yesterday'],
  ['2027-01-01T12:00', 'Earlier']
])(
  'gives a single entry of %s only the heading %s',
  (time, expectedHeading) => {
    const entry = { checkedAt: new Date(time).toISOString() }

    expect(insertDayHeadings([entry], new Date('2027-01-09T00:00'))).toEqual([
      expectedHeading,
      entry
    ])
  }
)
