import type { MonitoredEmail } from '../../lib/email/monitoredEmail'
import { formatNumber } from '../../lib/numbers'
import type { NotificationPermission } from '../../services/notifications'
import type { NotificationPrefs } from '../../stores/notificationPrefsStore'

export function summarizeNotifications(
  prefs: NotificationPrefs,
  permission: NotificationPermission
): string {
  if (permission === 'denied') return 'Blocked'
  return prefs.newBreach || prefs.weeklyReminder ? 'On' : 'Off'
}

export function summarizeMonitoring(
  emails: readonly MonitoredEmail[],
  isPro: boolean
): string {
  if (!isPro) return emails.length === 0 ? 'Pro' : 'Paused'
  const unseenCount = emails.flatMap((email) => email.unseenBreachNames).length
  return unseenCount > 0
    ? `${formatNumber(unseenCount)} new`
    : formatNumber(emails.length)
}
