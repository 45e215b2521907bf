import Slider from '@react-native-community/slider';
import { colord, type HsvColor } from 'colord';
import { StyleSheet, View } from 'react-native';
import { GradientFill } from '@mantel/common/components/GradientFill';
import { createGradientStops } from '@/constants/gradientPresets';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { AppText } from '../ui/AppText';

const TRACK_HEIGHT = 28;
/** Enough stops for a track to pass through every primary and secondary hue. */
const TRACK_FRACTIONS = [0, 1, 2, 3, 4, 5, 6].map((index) => index / 6);

const CHANNELS = [
  { key: 'h', label: 'Hue', max: 359, trackOverrides: { s: 85, v: 95 } },
  { key: 's', label: 'Saturation', max: 100, trackOverrides: { v: 80 } },
  { key: 'v', label: 'Brightness', max: 100, trackOverrides: {} },
] as const;

/** One slider for each channel, over the colours that it reaches. A screen reader can adjust them. */
export function ColorPicker({
  color,
  onChange,
}: {
  color: HsvColor;
  onChange(color: HsvColor): void;
}) {
  const colors = useColors();
  return CHANNELS.map(({ key, label, max, trackOverrides }) => {
    const trackColors = TRACK_FRACTIONS.map((fraction) =>
      colord({ ...color, ...trackOverrides, [key]: fraction * max }).toHex(),
    );
    return (
      <View key={key}>
        <AppText variant="smallLabel" tone="secondaryText">
          {label}
        </AppText>
        <View style={styles.control}>
          <View style={styles.track}>
            <GradientFill gradientStops={createGradientStops(...trackColors)} angleDeg={90} />
          </View>
          <Slider
            aria-label={label}
            value={color[key]}
            maximumValue={max}
            step={1}
            tapToSeek
            minimumTrackTintColor="transparent"
            maximumTrackTintColor="transparent"
            thumbTintColor={colors.thumb}
            onValueChange={(value) => onChange({ ...color, [key]: value })}
            style={styles.slider}
          />
        </View>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  control: { justifyContent: 'center', marginBottom: -8 },
  track: {
    position: 'absolute',
    width: '100%',
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
    overflow: 'hidden',
  },
  slider: { height: MIN_TOUCH_SIZE, marginHorizontal: 4 },
});
