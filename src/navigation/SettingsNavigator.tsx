import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'
import type { SettingsStackParams } from '../routes'
import { MonitoredEmailsScreen } from '../screens/settings/monitored-emails/MonitoredEmailsScreen'
import { NotificationSettingsScreen } from '../screens/settings/notifications/NotificationSettingsScreen'
import { PrivacyScreen } from '../screens/settings/privacy/PrivacyScreen'
import { SettingsScreen } from '../screens/settings/SettingsScreen'
import { WidgetGuideScreen } from '../screens/settings/widgets/WidgetGuideScreen'

const Stack = createNativeStackNavigator<SettingsStackParams>()

export function SettingsNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SettingsList" component={SettingsScreen} />
      <Stack.Screen
        name="NotificationSettings"
        component={NotificationSettingsScreen}
      />
      <Stack.Screen name="MonitoredEmails" component={MonitoredEmailsScreen} />
      <Stack.Screen name="WidgetGuide" component={WidgetGuideScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  )
}
