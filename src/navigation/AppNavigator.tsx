import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef
} from '@react-navigation/native'
import { useEffect, useState, type ReactNode } from 'react'
import { useAppContext } from '../providers/AppContextProvider'
import type { TabParams } from '../routes'
import { ToastHost } from '../screens/app/ToastHost'
import { UpgradeSheet } from '../screens/upgrade/UpgradeSheet'
import { useColors } from '../theme/useColors'
import { handleAlertAction } from './handleAlertAction'
import { linking } from './linking'
import { TabNavigator } from './TabNavigator'

export function AppNavigator(): ReactNode {
  const context = useAppContext()
  const { background } = useColors()
  const navigation = useNavigationContainerRef<TabParams>()
  const [isReady, setIsReady] = useState(false)
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background }
  }

  // The service holds an action from a cold start until this subscription.
  useEffect(() => {
    if (!isReady) return undefined
    return context.services.notifications.subscribeToActions((event) =>
      handleAlertAction(context, navigation, event)
    )
  }, [context, navigation, isReady])

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      onReady={() => setIsReady(true)}
      // The sheet would cover the screen that a widget's link opens.
      onStateChange={context.stores.upgradeSheet.closeSheet}
    >
      <TabNavigator />
      <UpgradeSheet />
      <ToastHost />
    </NavigationContainer>
  )
}
