import {
  type ComponentType,
  Fragment,
  type ReactElement,
  type ReactNode
} from 'react'
import { AppRegistry, Platform } from 'react-native'
import { name as appName } from '../../app.json'
import { App } from '../App'
import { runBackgroundRefresh } from '../operations/runBackgroundRefresh'
import { loadWidgetSnapshot } from '../operations/widgets'
import type { Services } from '../services/services'
import { createStores } from '../stores/createStores'
import { registerBackgroundRefresh } from './backgroundRefresh'
import { registerAndroidWidgetTask } from './widgets/androidWidgets'

/** Registers the root component and the background tasks on one set of stores. */
export function registerApp(
  services: Services,
  Wrapper: ComponentType<{ children: ReactNode }> = Fragment
): void {
  const stores = createStores(services)

  function Root(): ReactElement {
    return (
      <Wrapper>
        <App services={services} stores={stores} />
      </Wrapper>
    )
  }

  AppRegistry.registerComponent(appName, () => Root)
  registerBackgroundRefresh(() => runBackgroundRefresh({ services, stores }))
  if (Platform.OS === 'android') {
    registerAndroidWidgetTask(() => loadWidgetSnapshot({ services, stores }))
  }
}
