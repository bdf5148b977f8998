import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactNode } from 'react'
import type { TabParams } from '../routes'
import { CheckScreen } from '../screens/check/CheckScreen'
import { GenerateScreen } from '../screens/generate/GenerateScreen'
import { HistoryNavigator } from './HistoryNavigator'
import { SettingsNavigator } from './SettingsNavigator'
import { TabBar } from './TabBar'

const Tabs = createBottomTabNavigator<TabParams>()

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Check" component={CheckScreen} />
      <Tabs.Screen name="Generate" component={GenerateScreen} />
      <Tabs.Screen
        name="History"
        component={HistoryNavigator}
        options={{ popToTopOnBlur: true }}
      />
      <Tabs.Screen name="Settings" component={SettingsNavigator} />
    </Tabs.Navigator>
  )
}
