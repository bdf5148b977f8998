import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { SwitchRow } from '../../../components/ui/SwitchRow'
import { updateNotificationPrefs } from '../../../operations/notificationPrefs'
import { useAppContext } from '../../../providers/AppContextProvider'

type AlertTypeSwitchProps = {
  alertType: 'newBreach' | 'weeklyReminder'
  label: string
  description: string
}

export function AlertTypeSwitch({
  alertType,
  label,
  description
}: AlertTypeSwitchProps): ReactNode {
  const context = useAppContext()
  const prefs = useStore(context.stores.notificationPrefs)
  const isDenied = useStore(context.stores.notificationPermission) === 'denied'

  async function changeSwitch(isOn: boolean): Promise<void> {
    await updateNotificationPrefs(context, { [alertType]: isOn })
    if (isDenied) await context.services.notifications.openSystemSettings()
  }

  return (
    <SwitchRow
      label={label}
      description={isDenied ? 'Enable in system settings' : description}
      descriptionColor={isDenied ? 'warning' : 'textSecondary'}
      isOn={prefs[alertType] && !isDenied}
      onChange={changeSwitch}
    />
  )
}
