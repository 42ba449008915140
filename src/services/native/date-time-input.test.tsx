import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimeInput } from './date-time-input';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

function openPicker() {
  if (Platform.OS === 'ios') return jest.mocked(DateTimePicker).mock.lastCall?.[0];
  fireEvent.press(screen.getByRole('button', { name: /^Date/ }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

test('the date chosen in the platform picker is reported', () => {
  const onChange = jest.fn();
  const chosenDate = new Date('2027-03-10T10:00:00Z');
  render(<NativeDateTimeInput mode="date" label="Date" value={new Date()} onChange={onChange} />);
  openPicker()?.onValueChange?.(
    { nativeEvent: { timestamp: chosenDate.getTime(), utcOffset: 0 } },
    chosenDate,
  );
  expect(onChange).toHaveBeenCalledWith(chosenDate);
});
