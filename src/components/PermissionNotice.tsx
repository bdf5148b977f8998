import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { useAppContext } from '../providers/AppContextProvider'
import { Notice } from './ui/Notice'

/** Renders only while the notification permission is denied. */
export function PermissionNotice(): ReactNode {
  const { services, stores } = useAppContext()
  const permission = useStore(stores.notificationPermission)
  if (permission !== 'denied') return null

  return (
    <Notice
      icon={BellOff}
      title="Notifications are blocked"
      description="Leaklight can’t alert you until you allow them."
      action={{
        label: 'Open system settings',
        onPress: () => services.notifications.openSystemSettings()
      }}
    />
  )
}
