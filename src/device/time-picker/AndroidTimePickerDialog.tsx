import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent } from 'react'
import type { TimePickerProps } from '../../services/timePicker'

export function AndroidTimePickerDialog({
  initialTime,
  onConfirm,
  onCancel
}: TimePickerProps): null {
  const getInitialTime = useEffectEvent(() => initialTime)
  const confirmTime = useEffectEvent(onConfirm)
  const cancelDialog = useEffectEvent(onCancel)

  // Opens once per mount: another call would reset the user's selection.
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: getInitialTime(),
      onValueChange: (_event, time) => confirmTime(time),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog()
    })
    return () => {
      void DateTimePickerAndroid.dismiss('time')
    }
  }, [])

  return null
}
