import { computeDeliveryTime, computeNextReminderTime } from './deliveryTime'

const OVERNIGHT = { quietEnabled: true, quietStart: '22:00', quietEnd: '07:00' }
const MORNING = { quietEnabled: true, quietStart: '09:00', quietEnd: '12:30' }

describe('computeDeliveryTime', () => {
  test.each([
    ['2027-01-09T21:59', '2027-01-09T21:59'],
    ['2027-01-09T22:00', '2027-01-10T07:00'],
    ['2027-01-09T23:00', '2027-01-10T07:00'],
    ['2027-01-10T00:30', '2027-01-10T07:00'],
    ['2027-01-10T07:00', '2027-01-10T07:00']
  ])(
    'with quiet hours 22:00 to 07:00, moves %s to %s',
    (time, expectedTime) => {
      expect(computeDeliveryTime(new Date(time), OVERNIGHT)).toEqual(
        new Date(expectedTime)
      )
    }
  )

  test.each([
    ['2027-03-13T23:00-05:00', '2027-03-14T07:00-04:00'],
    ['2027-11-06T23:00-04:00', '2027-11-07T07:00-05:00']
  ])('on a daylight-saving night, moves %s to %s', (time, expectedTime) => {
    expect(computeDeliveryTime(new Date(time), OVERNIGHT)).toEqual(
      new Date(expectedTime)
    )
  })

  test.each([
    ['are off', { ...OVERNIGHT, quietEnabled: false }],
    ['start when they end', { ...OVERNIGHT, quietEnd: '22:00' }],
    ['ended earlier that day', MORNING]
  ])('does not defer if quiet hours %s', (_name, quietHours) => {
    const time = new Date('2027-01-09T23:00')

    expect(computeDeliveryTime(time, quietHours)).toEqual(time)
  })
})

describe('computeNextReminderTime', () => {
  test.each([
    ['2027-01-09T09:41', '2027-01-10T10:00'],
    ['2027-01-10T09:59', '2027-01-10T10:00'],
    ['2027-01-10T10:00', '2027-01-17T10:00']
  ])('at %s, is Sunday %s', (now, expectedTime) => {
    expect(computeNextReminderTime(new Date(now), OVERNIGHT)).toEqual(
      new Date(expectedTime)
    )
  })

  test.each(['2027-01-09T09:41', '2027-01-10T11:00'])(
    'at %s, is deferred by quiet hours',
    (now) => {
      expect(computeNextReminderTime(new Date(now), MORNING)).toEqual(
        new Date('2027-01-10T12:30')
      )
    }
  )
})
