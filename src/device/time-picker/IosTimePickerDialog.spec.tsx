import { fireEvent, render, screen } from '@testing-library/react-native'
import { IosTimePickerDialog } from './IosTimePickerDialog'

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker')

const selectedTime = new Date(2027, 0, 9, 23, 30)

function renderWithSelectedTime() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() }
  render(
    <IosTimePickerDialog
      title="Quiet hours start"
      initialTime={new Date(2027, 0, 9, 22, 0)}
      {...handlers}
    />
  )
  fireEvent(screen.getByTestId('time-wheels'), 'valueChange', {}, selectedTime)
  return handlers
}

test('Done confirms the selected time', () => {
  const { onConfirm } = renderWithSelectedTime()

  fireEvent.press(screen.getByRole('button', { name: 'Done' }))

  expect(onConfirm.mock.calls).toEqual([[selectedTime]])
})

test('Cancel discards the selected time', () => {
  const { onConfirm, onCancel } = renderWithSelectedTime()

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }))

  expect(onCancel).toHaveBeenCalled()
  expect(onConfirm).not.toHaveBeenCalled()
})
