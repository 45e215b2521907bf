import Slider from '@react-native-community/slider';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { AppText } from './AppText';

/** Each change of the blur reprocesses the photo's bitmap. */
const CHANGE_THROTTLE_MS = 80;

interface SliderFieldProps {
  label: string;
  /** An integer from 0 to `max`. */
  value: number;
  max: number;
  unit: string;
  onChange(value: number): void;
}

export function SliderField({ label, value, max, unit, onChange }: SliderFieldProps) {
  const colors = useColors();
  const lastChangeAtMs = useRef(0);

  function commitValue(newValue: number): void {
    lastChangeAtMs.current = performance.now();
    // The native slider reports 32-bit floats, which the rules refuse.
    onChange(Math.round(newValue));
  }

  return (
    <View>
      <View style={styles.labels}>
        <AppText variant="label">{label}</AppText>
        <AppText tone="secondaryText">{`${value}${unit}`}</AppText>
      </View>
      <Slider
        aria-label={label}
        value={value}
        maximumValue={max}
        step={1}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.divider}
        thumbTintColor={colors.primary}
        onValueChange={(newValue) => {
          if (performance.now() - lastChangeAtMs.current >= CHANGE_THROTTLE_MS) {
            commitValue(newValue);
          }
        }}
        onSlidingComplete={commitValue}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  slider: { height: MIN_TOUCH_SIZE, marginBottom: -8 },
});
