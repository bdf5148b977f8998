import type { NavigationContainerRef } from '@react-navigation/native'
import type { AppContext } from '../operations/appContext'
import { showEmailResult } from '../operations/checkTab'
import type { TabParams } from '../routes'
import type { AlertActionEvent } from '../services/notifications'

export function handleAlertAction(
  context: AppContext,
  navigation: NavigationContainerRef<TabParams>,
  { actionId, emailId }: AlertActionEvent
): void {
  context.stores.upgradeSheet.closeSheet()
  if (actionId === 'generatePassword') {
    navigation.navigate('Generate')
    return
  }
  const email = context.stores.monitoredEmails
    .getState()
    .find(({ id }) => id === emailId)
  if (email) {
    showEmailResult(context, email.address)
    navigation.navigate('Check')
  } else {
    context.stores.toast.showFailure('That address is no longer monitored.')
  }
}
