import { type TurboModule, TurboModuleRegistry } from 'react-native'

export interface Spec extends TurboModule {
  copyPassword(password: string): Promise<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>('PasswordClipboard')
