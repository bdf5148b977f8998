import { millisecondsInMinute } from 'date-fns/constants'
import { startOfDay } from 'date-fns/startOfDay'
import { useCallback, useMemo, useSyncExternalStore } from 'react'
import { useAppContext } from './AppContextProvider'

/**
 * Evaluates `selectValue` again at each full minute and on the return to the
 * foreground, and renders only if its result changed.
 */
export function useClockValue<Value extends number | boolean>(
  selectValue: (now: Date) => Value
): Value {
  const { clock, lifecycle } = useAppContext().services

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout>
      function scheduleTick(): void {
        const elapsedMs =
          clock.getCurrentTime().getTime() % millisecondsInMinute
        timer = setTimeout(() => {
          onChange()
          scheduleTick()
        }, millisecondsInMinute - elapsedMs)
      }

      scheduleTick()
      const unsubscribe = lifecycle.subscribe('foreground', onChange)
      return () => {
        clearTimeout(timer)
        unsubscribe()
      }
    },
    [clock, lifecycle]
  )

  return useSyncExternalStore(subscribe, () =>
    selectValue(clock.getCurrentTime())
  )
}

export function useStartOfToday(): Date {
  const timeMs = useClockValue((now) => startOfDay(now).getTime())
  return useMemo(() => new Date(timeMs), [timeMs])
}
