import BackgroundFetch from 'react-native-background-fetch'
import { registerBackgroundRefresh } from './backgroundRefresh'

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn()
}))

const { configure, finish, registerHeadlessTask } = jest.mocked(BackgroundFetch)

function registerRefresh() {
  const refresh = jest.fn(async () => undefined)
  registerBackgroundRefresh(refresh)
  const [config, runTask, handleTimeout] = configure.mock.lastCall!
  const [runHeadlessTask] = registerHeadlessTask.mock.lastCall!
  return { refresh, config, runTask, handleTimeout, runHeadlessTask }
}

beforeEach(() => jest.clearAllMocks())

test('requests a task every 12 hours that survives a kill and a reboot', () => {
  expect(registerRefresh().config).toMatchObject({
    minimumFetchInterval: 720,
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false
  })
})

test('finishes a task only after its refresh', async () => {
  const task = registerRefresh().runTask('task')
  expect(finish).not.toHaveBeenCalled()

  await task

  expect(finish).toHaveBeenCalledWith('task')
})

test('finishes a task whose refresh fails', async () => {
  const { refresh, runTask } = registerRefresh()
  refresh.mockRejectedValue(new Error('storage is unreadable'))

  await runTask('task')

  expect(finish).toHaveBeenCalledWith('task')
})

test('finishes a task that times out', () => {
  registerRefresh().handleTimeout?.('task')

  expect(finish).toHaveBeenCalledWith('task')
})

test.each([
  [false, 1],
  [true, 0]
])(
  'a headless task with timeout %p refreshes %i times and finishes',
  async (timeout, expectedCount) => {
    const { refresh, runHeadlessTask } = registerRefresh()

    await runHeadlessTask({ taskId: 'task', timeout })

    expect(refresh).toHaveBeenCalledTimes(expectedCount)
    expect(finish).toHaveBeenCalledWith('task')
  }
)
