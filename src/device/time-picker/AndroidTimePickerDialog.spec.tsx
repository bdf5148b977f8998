import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render } from '@testing-library/react-native'
import { AndroidTimePickerDialog } from './AndroidTimePickerDialog'

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() }
}))

const { open, dismiss } = jest.mocked(DateTimePickerAndroid)
const props = {
  title: 'Quiet hours start',
  initialTime: new Date(2027, 0, 9, 22, 0),
  onConfirm: jest.fn(),
  onCancel: jest.fn()
}

beforeEach(() => jest.clearAllMocks())

test('confirms the selected time', () => {
  const selectedTime = new Date(2027, 0, 9, 23, 30)
  render(<AndroidTimePickerDialog {...props} />)

  open.mock.lastCall?.[0].onValueChange?.({} as never, selectedTime)

  expect(props.onConfirm).toHaveBeenCalledWith(selectedTime)
})

test('cancels when the dialog is dismissed', () => {
  render(<AndroidTimePickerDialog {...props} />)

  open.mock.lastCall?.[0].onDismiss?.()

  expect(props.onCancel).toHaveBeenCalled()
})

test('does not reopen the dialog when its parent renders again', () => {
  const { rerender } = render(<AndroidTimePickerDialog {...props} />)

  rerender(
    <AndroidTimePickerDialog
      {...props}
      initialTime={new Date()}
      onCancel={jest.fn()}
    />
  )

  expect(open).toHaveBeenCalledTimes(1)
})

test('closes the dialog when it unmounts', () => {
  render(<AndroidTimePickerDialog {...props} />).unmount()

  expect(dismiss).toHaveBeenCalledWith('time')
})
