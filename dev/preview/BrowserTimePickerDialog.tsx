import { useState, type CSSProperties, type ReactNode } from 'react'
import { Button } from '../../src/components/ui/Button'
import { Sheet } from '../../src/components/ui/Sheet'
import { Text } from '../../src/components/ui/Text'
import { getTimeOfDay, parseTimeOfDay } from '../../src/lib/alerts/timeOfDay'
import type { TimePickerProps } from '../../src/services/timePicker'
import { fonts, radii, spacing } from '../../src/theme/tokens'
import { useColors } from '../../src/theme/useColors'

export function BrowserTimePickerDialog({
  title,
  initialTime,
  onConfirm,
  onCancel
}: TimePickerProps): ReactNode {
  const colors = useColors()
  const [timeOfDay, setTimeOfDay] = useState(getTimeOfDay(initialTime))
  const inputStyle: CSSProperties = {
    padding: spacing.lg,
    border: `1px solid ${colors.border}`,
    borderRadius: radii.control,
    background: colors.background,
    color: colors.text,
    font: `34px ${fonts.medium}`
  }

  return (
    <Sheet
      isOpen
      label={title}
      onClose={onCancel}
      footer={
        <Button
          label="Done"
          isDisabled={timeOfDay === ''}
          onPress={() => onConfirm(parseTimeOfDay(timeOfDay))}
        />
      }
    >
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <input
        type="time"
        aria-label="Time"
        value={timeOfDay}
        onChange={({ target }) => setTimeOfDay(target.value)}
        style={inputStyle}
      />
    </Sheet>
  )
}
