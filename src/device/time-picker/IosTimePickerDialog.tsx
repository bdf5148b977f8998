import DateTimePicker from '@react-native-community/datetimepicker'
import { type ReactNode, useState } from 'react'
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button } from '../../components/ui/Button'
import { Text } from '../../components/ui/Text'
import type { TimePickerProps } from '../../services/timePicker'
import { BACKDROP_COLOR, radii, sizes, spacing } from '../../theme/tokens'
import { useColors } from '../../theme/useColors'

/** It is not a Sheet, whose pan gesture would take the drags from the wheels. */
export function IosTimePickerDialog({
  title,
  initialTime,
  onConfirm,
  onCancel
}: TimePickerProps): ReactNode {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const [time, setTime] = useState(initialTime)

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View
        style={[styles.backdrop, { paddingTop: insets.top }]}
        onAccessibilityEscape={onCancel}
      >
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onCancel}
          style={styles.closeArea}
        />
        <ScrollView
          alwaysBounceVertical={false}
          style={[styles.panel, { backgroundColor: colors.surface }]}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.md }
          ]}
        >
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <DateTimePicker
            mode="time"
            display="spinner"
            value={time}
            onValueChange={(_event, selectedTime) => setTime(selectedTime)}
            style={styles.picker}
            testID="time-wheels"
          />
          <Button label="Done" onPress={() => onConfirm(time)} />
          <Button label="Cancel" variant="text" onPress={onCancel} />
        </ScrollView>
      </View>
    </Modal>
  )
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: BACKDROP_COLOR },
  closeArea: { flex: 1, minHeight: sizes.touchTarget },
  panel: {
    flexGrow: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet
  },
  content: { padding: spacing.xl, gap: spacing.sm },
  picker: { alignSelf: 'center' }
})
