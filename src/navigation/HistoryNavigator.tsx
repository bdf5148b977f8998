import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'
import type { HistoryStackParams } from '../routes'
import { EntryDetailScreen } from '../screens/history/EntryDetailScreen'
import { HistoryScreen } from '../screens/history/HistoryScreen'
import { RecheckScreen } from '../screens/history/RecheckScreen'

const Stack = createNativeStackNavigator<HistoryStackParams>()

export function HistoryNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="HistoryList" component={HistoryScreen} />
      <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
      <Stack.Screen name="Recheck" component={RecheckScreen} />
    </Stack.Navigator>
  )
}
