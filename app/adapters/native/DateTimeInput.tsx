import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { Platform } from 'react-native';
import type { DateTimeInputProps } from '../../src/capabilities';
import { PickerButton } from '../../src/ui';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The system's picker works in the device's zone, so the value goes in and comes out as wall-clock time. */
export function DateTimeInput({ mode, value, text, label, disabled, onChange }: DateTimeInputProps) {
  const picker = {
    mode,
    value: value ? DateTime.fromISO(value).toJSDate() : new Date(),
    onValueChange: (_: unknown, picked: Date) =>
      onChange(DateTime.fromJSDate(picked).toFormat(PATTERNS[mode], { locale: 'en-US' })),
  };
  if (Platform.OS === 'ios')
    return <DateTimePicker {...picker} display="compact" accessibilityLabel={label} disabled={disabled} />;
  return (
    <PickerButton
      label={label}
      text={text}
      disabled={disabled}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
