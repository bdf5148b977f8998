import BackgroundFetch from 'react-native-background-fetch'

const REFRESH_INTERVAL_MINUTES = 12 * 60

/** Runs `refresh` periodically; on Android also after a reboot or a task kill. */
export function registerBackgroundRefresh(refresh: () => Promise<void>): void {
  async function runTask(taskId: string): Promise<void> {
    // A failed refresh is repeated by the next task or the next launch.
    await refresh().catch(() => undefined)
    BackgroundFetch.finish(taskId)
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) BackgroundFetch.finish(taskId)
    else await runTask(taskId)
  })

  BackgroundFetch.configure(
    {
      minimumFetchInterval: REFRESH_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false
    },
    runTask,
    (timedOutTaskId) => BackgroundFetch.finish(timedOutTaskId)
  ).catch(() => {
    // Background App Refresh is off. The refresh then runs when the app opens.
  })
}
