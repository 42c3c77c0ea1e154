import { expect, jest, test } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeTimePicker } from './native-time-picker.tsx';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props that the system's picker receives. */
async function openPicker(value: string, onChange = jest.fn()) {
  await render(<NativeTimePicker value={value} onChange={onChange} accessibilityLabel="Start" />);
  if (Platform.OS === 'ios') return jest.mocked(DateTimePicker).mock.lastCall![0];

  await userEvent.press(screen.getByRole('button', { name: 'Start' }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

test.each(['00:00', '21:30'])('opens at %s in local time', async (value) => {
  const picker = await openPicker(value);

  expect(picker.value.toTimeString().slice(0, 5)).toBe(value);
});

test('reports the picked time as HH:mm', async () => {
  const onChange = jest.fn();
  const picker = await openPicker('21:30', onChange);
  const date = new Date(2027, 0, 7, 9, 5);

  picker.onValueChange!({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date);

  expect(onChange).toHaveBeenCalledWith('09:05');
});
