type Callback = (...callbackArguments: unknown[]) => void

const FRAME_DURATION_MS = 16

/** The timer globals that React Native installs from native code. */
export function createTimers() {
  const timerIds = new Set<number>()
  let isStopped = false

  function wrapScheduler(schedule: typeof setInterval) {
    return (
      callback: Callback,
      delayMs = 0,
      ...callbackArguments: unknown[]
    ) => {
      if (isStopped) return 0
      const timerId = Number(
        schedule(() => callback(...callbackArguments), delayMs)
      )
      timerIds.add(timerId)
      return timerId
    }
  }

  const globals = {
    setTimeout: wrapScheduler(setTimeout),
    setInterval: wrapScheduler(setInterval),
    requestAnimationFrame: (callback: Callback): number =>
      globals.setTimeout(() => callback(performance.now()), FRAME_DURATION_MS),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout
  }

  function stopTimers() {
    isStopped = true
    timerIds.forEach((timerId) => clearTimeout(timerId))
  }

  return { globals, stopTimers }
}
