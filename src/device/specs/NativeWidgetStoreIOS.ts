import { type TurboModule, TurboModuleRegistry } from 'react-native'

export interface Spec extends TurboModule {
  /** Writes `snapshotJson` to the App Group and reloads every widget. */
  saveSnapshot(snapshotJson: string): Promise<void>
}

// Codegen skips Android for a name that ends in IOS, so the module is null there.
export default TurboModuleRegistry.get<Spec>('WidgetStoreIOS')
