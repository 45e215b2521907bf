import { useColorScheme } from 'react-native';
import { FONTS } from '@mantel/common/constants/fonts';
import { RADII } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { TimePickerProps } from '@/services/phoneServices';

/** Stands in for the platform's time picker, which has no browser build. */
export function BrowserTimePicker({ label, time, onChange }: TimePickerProps) {
  const colors = useColors();
  return (
    <input
      type="time"
      aria-label={label}
      value={time}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        padding: '8px 12px',
        border: 0,
        borderRadius: RADII.control,
        background: colors.primaryContainer,
        color: colors.text,
        colorScheme: useColorScheme(),
        font: `16px ${FONTS.medium}`,
      }}
    />
  );
}
