import Moon from 'lucide-react-native/icons/moon'
import Sunrise from 'lucide-react-native/icons/sunrise'
import { useState, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { ListCard } from '../../../components/ui/ListCard'
import { ListRow } from '../../../components/ui/ListRow'
import { SwitchRow } from '../../../components/ui/SwitchRow'
import {
  formatTimeOfDay,
  getTimeOfDay,
  parseTimeOfDay
} from '../../../lib/alerts/timeOfDay'
import { updateNotificationPrefs } from '../../../operations/notificationPrefs'
import { useAppContext } from '../../../providers/AppContextProvider'

type TimeField = 'quietStart' | 'quietEnd'

export function QuietHoursCard(): ReactNode {
  const context = useAppContext()
  const TimePickerDialog = context.services.timePicker.Dialog
  const prefs = useStore(context.stores.notificationPrefs)
  const [editedField, setEditedField] = useState<TimeField | null>(null)
  const isEmptyInterval =
    prefs.quietEnabled && prefs.quietStart === prefs.quietEnd

  function saveTime(field: TimeField, time: Date): void {
    setEditedField(null)
    void updateNotificationPrefs(context, { [field]: getTimeOfDay(time) })
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          label="Quiet hours"
          description={
            isEmptyInterval
              ? 'Choose two different times, or nothing is held'
              : 'Hold alerts for a better time'
          }
          descriptionColor={isEmptyInterval ? 'warning' : 'textSecondary'}
          isOn={prefs.quietEnabled}
          onChange={(quietEnabled) =>
            updateNotificationPrefs(context, { quietEnabled })
          }
        />
        {prefs.quietEnabled && (
          <ListRow
            icon={Moon}
            label="Start"
            value={formatTimeOfDay(prefs.quietStart)}
            onPress={() => setEditedField('quietStart')}
          />
        )}
        {prefs.quietEnabled && (
          <ListRow
            icon={Sunrise}
            label="End"
            value={formatTimeOfDay(prefs.quietEnd)}
            onPress={() => setEditedField('quietEnd')}
          />
        )}
      </ListCard>
      {editedField && (
        <TimePickerDialog
          title={
            editedField === 'quietStart'
              ? 'Quiet hours start'
              : 'Quiet hours end'
          }
          initialTime={parseTimeOfDay(prefs[editedField])}
          onConfirm={(time) => saveTime(editedField, time)}
          onCancel={() => setEditedField(null)}
        />
      )}
    </>
  )
}
