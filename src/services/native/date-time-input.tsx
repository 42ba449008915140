import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Button } from '@/components/button';
import { formatDay, formatTime } from '@/utils/dates';
import { useNow } from '@/utils/use-now';

import type { DateTimeInputProps } from '../services';

/** iOS has an inline control; Android has only dialogs, which a button opens. */
export function NativeDateTimeInput({
  mode,
  label,
  value,
  onChange,
}: DateTimeInputProps): ReactElement {
  const theme = useTheme();
  const now = useNow();
  const pickerProps = { mode, value, onValueChange: (_: unknown, date: Date) => onChange(date) };

  if (Platform.OS === 'android') {
    const text = mode === 'date' ? formatDay(value, now) : formatTime(value);
    return (
      <Button
        variant="secondary"
        label={text}
        accessibilityLabel={`${label}, ${text}`}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={label}
      accentColor={theme.colors.primary}
      themeVariant={theme.dark ? 'dark' : 'light'}
    />
  );
}
