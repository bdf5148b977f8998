import type { NotificationPrefs } from '../stores/notificationPrefsStore'
import type { AppContext } from './appContext'
import { syncNotifications } from './syncNotifications'

/** Shows the system prompt, unless the user has already answered it. */
export async function requestNotificationPermission({
  services,
  stores
}: AppContext): Promise<void> {
  let permission = await services.notifications.getPermission()
  if (permission === 'undetermined') {
    permission = await services.notifications.requestPermission()
  }
  stores.notificationPermission.setState(permission)
}

export async function updateNotificationPrefs(
  context: AppContext,
  changes: Partial<NotificationPrefs>
): Promise<void> {
  await context.stores.notificationPrefs.saveChanges(changes)
  if (changes.newBreach || changes.weeklyReminder) {
    await requestNotificationPermission(context)
  }
  await syncNotifications(context)
}
