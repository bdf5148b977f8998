import type { ComponentType } from 'react'

export type TimePickerProps = {
  title: string
  /** Only the local hour and minute are used. */
  initialTime: Date
  onConfirm: (time: Date) => void
  onCancel: () => void
}

/** A modal time picker that is open for as long as it is mounted. */
export type TimePicker = {
  Dialog: ComponentType<TimePickerProps>
}
