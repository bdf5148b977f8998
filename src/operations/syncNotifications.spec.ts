import {
  seedMonitoredEmail,
  seedPro,
  seedQuietHours
} from '../../dev/stand-ins/sampleRecords'
import { createTestDevice } from '../../test/createTestDevice'
import { stopMonitoring } from './monitoring'
import { updateNotificationPrefs } from './notificationPrefs'
import { runBackgroundRefresh } from './runBackgroundRefresh'
import { syncNotifications } from './syncNotifications'

const QUIET_END_TIME = '2027-01-10T07:00'

let device
let notifications

function getSystemState() {
  return notifications.system.getState()
}

function advanceClockTo(localTime) {
  jest.setSystemTime(new Date(localTime))
  notifications.deliverDueNotifications()
}

async function restartAndRefresh() {
  await device.restartProcess()
  await runBackgroundRefresh(device)
}

function changeStoredAlert(changes) {
  const { pendingAlerts } = device.stores
  return pendingAlerts.saveItem({ ...pendingAlerts.getState()[0], ...changes })
}

beforeEach(async () => {
  device = await createTestDevice(
    seedPro(),
    seedQuietHours(),
    seedMonitoredEmail({ knownBreachNames: ['ExamplePhotos'] })
  )
  notifications = device.services.notifications
  notifications.system.setState({ permission: 'granted' })
})

describe('a breach found outside quiet hours', () => {
  test('is delivered immediately', async () => {
    await runBackgroundRefresh(device)

    expect(getSystemState().displayed).toMatchObject([
      { title: 'New breach: Sample Cloud' }
    ])
  })

  test('has no address in its notification', async () => {
    await runBackgroundRefresh(device)

    expect(JSON.stringify(getSystemState().displayed[0])).not.toContain('@')
  })

  test('is dropped if breach alerts are off', async () => {
    await updateNotificationPrefs(device, { newBreach: false })
    await runBackgroundRefresh(device)

    await updateNotificationPrefs(device, { newBreach: true })

    expect(getSystemState().deliveryCount).toBe(0)
  })

  test('is held until the permission is granted', async () => {
    notifications.system.setState({ permission: 'denied' })
    await runBackgroundRefresh(device)
    expect(getSystemState().deliveryCount).toBe(0)

    notifications.system.setState({ permission: 'granted' })
    await syncNotifications(device)
    expect(getSystemState().deliveryCount).toBe(1)
  })

  test('is delivered once if the process ends before scheduling', async () => {
    jest
      .spyOn(notifications, 'scheduleNotification')
      .mockReturnValueOnce(new Promise(() => undefined))
    void runBackgroundRefresh(device)
    await jest.advanceTimersByTimeAsync(1000)

    await restartAndRefresh()
    await restartAndRefresh()

    expect(getSystemState().deliveryCount).toBe(1)
  })

  test('is delivered once if the process ends right after scheduling', async () => {
    await runBackgroundRefresh(device)
    await changeStoredAlert({ isScheduled: false })

    await restartAndRefresh()

    expect(getSystemState().deliveryCount).toBe(1)
  })

  test('does not return after it is dismissed', async () => {
    await runBackgroundRefresh(device)
    notifications.pressAction(getSystemState().displayed[0], 'dismiss')

    await restartAndRefresh()

    expect(getSystemState().displayed).toEqual([])
  })
})

describe('a breach found at 23:00 with quiet hours 22:00 to 07:00', () => {
  beforeEach(async () => {
    advanceClockTo('2027-01-09T23:00')
    await runBackgroundRefresh(device)
  })

  test('is not delivered by 06:59', () => {
    advanceClockTo('2027-01-10T06:59')

    expect(getSystemState().displayed).toEqual([])
  })

  test('arrives at 07:00 with the three actions', () => {
    advanceClockTo(QUIET_END_TIME)

    const [{ actions }] = getSystemState().displayed
    expect(actions.map(({ title }) => title)).toEqual([
      'View Details',
      'Generate Safe Password',
      'Dismiss'
    ])
  })

  test('is rescheduled when quiet hours change', async () => {
    await updateNotificationPrefs(device, { quietEnd: '08:30' })

    expect(getSystemState().scheduled).toMatchObject([
      { deliverAt: new Date('2027-01-10T08:30') }
    ])
  })

  test('is delivered when quiet hours are switched off', async () => {
    await updateNotificationPrefs(device, { quietEnabled: false })

    expect(getSystemState()).toMatchObject({ deliveryCount: 1, scheduled: [] })
  })

  test('is rescheduled if it was scheduled in another time zone', async () => {
    const quietEndInLondon = new Date('2027-01-10T07:00Z')
    await changeStoredAlert({ deliverAfter: quietEndInLondon.toISOString() })
    await notifications.scheduleNotification({
      ...getSystemState().scheduled[0],
      deliverAt: quietEndInLondon
    })

    await syncNotifications(device)

    expect(getSystemState().scheduled).toMatchObject([
      { deliverAt: new Date(QUIET_END_TIME) }
    ])
  })

  test('is canceled when breach alerts are switched off', async () => {
    await updateNotificationPrefs(device, { newBreach: false })

    expect(getSystemState().scheduled).toEqual([])
  })

  test('is canceled when the address is removed', async () => {
    await stopMonitoring(device, device.stores.monitoredEmails.getState()[0])

    expect(getSystemState().scheduled).toEqual([])
  })

  test('is delivered once after a reboot that loses the schedule', async () => {
    notifications.system.setState({ scheduled: [] })

    await restartAndRefresh()
    advanceClockTo(QUIET_END_TIME)
    await restartAndRefresh()

    expect(getSystemState().deliveryCount).toBe(1)
  })
})

describe('the weekly reminder', () => {
  beforeEach(() => updateNotificationPrefs(device, { weeklyReminder: true }))

  test('is scheduled for Sunday at 10:00', () => {
    expect(getSystemState().scheduled).toMatchObject([
      {
        title: 'Time for a quick password check',
        deliverAt: new Date('2027-01-10T10:00')
      }
    ])
  })

  test('is canceled when it is switched off', async () => {
    await updateNotificationPrefs(device, { weeklyReminder: false })

    expect(getSystemState().scheduled).toEqual([])
  })
})
