import { useEffect, useState, type ReactNode } from 'react'
import { useErrorBoundary } from 'react-error-boundary'
import { startForegroundTasks } from '../operations/startForegroundTasks'
import { useAppContext } from '../providers/AppContextProvider'
import { LaunchScreen } from '../screens/app/LaunchScreen'
import { AppNavigator } from './AppNavigator'

/** Renders no screen until the stores are hydrated. */
export function AppRoot(): ReactNode {
  const context = useAppContext()
  const { showBoundary } = useErrorBoundary()
  const [isHydrated, setIsHydrated] = useState(false)

  useEffect(() => {
    context.stores
      .waitForHydration()
      .then(() => setIsHydrated(true), showBoundary)
  }, [context, showBoundary])

  useEffect(
    () => (isHydrated ? startForegroundTasks(context) : undefined),
    [context, isHydrated]
  )

  return isHydrated ? <AppNavigator /> : <LaunchScreen />
}
