import { useMemo, type ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { StatusBar, useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import {
  initialWindowMetrics,
  SafeAreaProvider
} from 'react-native-safe-area-context'
import { AppRoot } from './navigation/AppRoot'
import type { AppContext } from './operations/appContext'
import { AppContextProvider } from './providers/AppContextProvider'
import { QueryProvider } from './providers/QueryProvider'
import { ErrorScreen } from './screens/app/ErrorScreen'
import { useColors } from './theme/useColors'

export function App({ services, stores }: AppContext): ReactNode {
  const context = useMemo(() => ({ services, stores }), [services, stores])
  const colors = useColors()
  const isDark = useColorScheme() === 'dark'

  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary FallbackComponent={ErrorScreen}>
          <AppContextProvider value={context}>
            <QueryProvider>
              <AppRoot />
            </QueryProvider>
          </AppContextProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
