import type { LinkingOptions } from '@react-navigation/native'
import { Linking } from 'react-native'
import type { TabParams } from '../routes'

export const linking: LinkingOptions<TabParams> = {
  prefixes: ['leaklight://'],
  // The default drops the link of a cold start that takes over 150 ms.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    screens: {
      Check: 'check',
      Generate: 'generate',
      History: {
        initialRouteName: 'HistoryList',
        screens: { HistoryList: 'history' }
      },
      Settings: {
        initialRouteName: 'SettingsList',
        screens: { SettingsList: 'settings', WidgetGuide: 'settings/widgets' }
      }
    }
  }
}
