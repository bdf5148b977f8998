import type { Widgets } from '../../services/widgets'
import NativeWidgetStore from '../specs/NativeWidgetStoreIOS'

/** ios/Shared/WidgetSnapshot.swift decodes the JSON. */
export const iosWidgets: Widgets = {
  showSnapshot: async (snapshot) => {
    await NativeWidgetStore?.saveSnapshot(JSON.stringify(snapshot))
  }
}
