import { setImmediate as flushPromises } from 'node:timers/promises'
import notifeeModule, { EventType } from 'react-native-notify-kit'
import { listenForAlertActions } from './alertActions'

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock')
)

const notifee = jest.mocked(notifeeModule)
const notification = { id: 'alert1', data: { emailId: 'email1' } }

function buildPress(pressActionId: string) {
  return {
    type:
      pressActionId === 'default' ? EventType.PRESS : EventType.ACTION_PRESS,
    detail: { notification, pressAction: { id: pressActionId } }
  }
}

function startListening() {
  return {
    ...listenForAlertActions(),
    emitForegroundEvent: notifee.onForegroundEvent.mock.lastCall![0],
    emitBackgroundEvent: notifee.onBackgroundEvent.mock.lastCall![0]
  }
}

const listener = jest.fn()

beforeEach(() => {
  jest.clearAllMocks()
  notifee.getInitialNotification.mockResolvedValue(null)
})

test.each([
  ['default', 'viewDetails'],
  ['viewDetails', 'viewDetails'],
  ['generatePassword', 'generatePassword']
])('reports the press action %p as %p', (pressActionId, actionId) => {
  const { subscribeToActions, emitForegroundEvent } = startListening()
  subscribeToActions(listener)

  emitForegroundEvent(buildPress(pressActionId))

  expect(listener.mock.calls).toEqual([[{ actionId, emailId: 'email1' }]])
})

test.each(['viewDetails', 'generatePassword', 'dismiss'])(
  '%p removes the alert',
  async (pressActionId) => {
    await startListening().emitBackgroundEvent(buildPress(pressActionId))

    expect(notifee.cancelNotification).toHaveBeenCalledWith('alert1')
  }
)

test.each([
  ['Dismiss', buildPress('dismiss')],
  ['a delivery', { type: EventType.DELIVERED, detail: { notification } }],
  [
    'a press on the weekly reminder',
    {
      type: EventType.PRESS,
      detail: {
        notification: { id: 'weeklyReminder' },
        pressAction: { id: 'default' }
      }
    }
  ]
])('does not report %s', async (_name, event) => {
  const { subscribeToActions, emitBackgroundEvent } = startListening()
  subscribeToActions(listener)

  await emitBackgroundEvent(event)

  expect(listener).not.toHaveBeenCalled()
})

test('delivers an earlier press to the first subscription only', async () => {
  const { subscribeToActions, emitBackgroundEvent } = startListening()
  await emitBackgroundEvent(buildPress('viewDetails'))

  const unsubscribe = subscribeToActions(listener)
  unsubscribe()
  subscribeToActions(listener)

  expect(listener).toHaveBeenCalledTimes(1)
})

test('reports a cold start once, although the library reports it twice', async () => {
  const press = buildPress('generatePassword')
  notifee.getInitialNotification.mockResolvedValue(press.detail)
  const { subscribeToActions, emitBackgroundEvent } = startListening()
  subscribeToActions(listener)
  await flushPromises()
  expect(listener).toHaveBeenCalledTimes(1)

  await emitBackgroundEvent(press)

  expect(listener).toHaveBeenCalledTimes(1)
})

test('ignores the initial notification of a relaunch from the recent apps', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification } as never)

  startListening().subscribeToActions(listener)
  await flushPromises()

  expect(listener).not.toHaveBeenCalled()
})
