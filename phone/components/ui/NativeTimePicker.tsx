import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { formatMinuteOfDay } from '@mantel/common/board/formatting';
import { parseTimeOfDay } from '@mantel/common/board/nightMode';
import { useLocale } from '@mantel/common/hooks/useLocale';
import type { TimePickerProps } from '@/services/phoneServices';
import { PillButton } from './AppButton';

/** The platform's own time picker: a compact control on iOS, and a dialog on Android. */
export function NativeTimePicker({ label, time, onChange }: TimePickerProps) {
  const { clockFormat } = useLocale();
  // In UTC, no DST change can move the chosen time.
  const pickerProps = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${time}:00Z`),
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === 'ios') {
    return <DateTimePicker accessibilityLabel={label} display="compact" {...pickerProps} />;
  }
  return (
    <PillButton
      label={formatMinuteOfDay(parseTimeOfDay(time), clockFormat)}
      subject={label}
      onPress={() =>
        DateTimePickerAndroid.open({ ...pickerProps, is24Hour: clockFormat === '24h' })
      }
    />
  );
}
