import type { NavigatorScreenParams } from '@react-navigation/native'

export type HistoryStackParams = {
  HistoryList: undefined
  EntryDetail: { entryId: string }
  Recheck: { entryId: string }
}

export type SettingsStackParams = {
  SettingsList: undefined
  NotificationSettings: undefined
  MonitoredEmails: undefined
  WidgetGuide: undefined
  Privacy: undefined
}

export type TabParams = {
  Check: undefined
  Generate: undefined
  History: NavigatorScreenParams<HistoryStackParams> | undefined
  Settings: NavigatorScreenParams<SettingsStackParams> | undefined
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends TabParams {}
  }
}
