import { localDateOf } from '@organizer/core/dates/calendar-date';
import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable } from 'react-native';
import type { DatePickerProps } from './types';

export function DatePicker({ label, value, onChange, children }: DatePickerProps) {
  // Local noon is on the same day whatever the zone or its summer time.
  const picker = {
    value: new Date(`${value}T12:00:00`),
    onValueChange: (_event: unknown, date: Date) => onChange(localDateOf(date.getTime())),
  };
  if (Platform.OS === 'ios')
    return <NativePicker {...picker} mode="date" display="compact" accessibilityLabel={label} />;
  return (
    <Pressable
      role="button"
      aria-label={label}
      hitSlop={12}
      onPress={() => DateTimePickerAndroid.open({ ...picker, mode: 'date' })}
    >
      {children}
    </Pressable>
  );
}
