import type { LinkingOptions } from '@react-navigation/native'
import type { TabParams } from '../routes'

export const linking: LinkingOptions<TabParams> = {
  prefixes: ['leaklight://'],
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
