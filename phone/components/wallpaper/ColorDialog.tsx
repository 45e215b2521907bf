import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { RADII } from '@/constants/theme';
import { AppButton } from '../ui/AppButton';
import { AppDialog } from '../ui/AppDialog';
import { AppText } from '../ui/AppText';

export function ColorSwatch({ color }: { color: string }) {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

interface ColorDialogProps {
  title: string;
  initialColor: string;
  onSelect(color: string): void;
  onClose(): void;
}

export function ColorDialog({ title, initialColor, onSelect, onClose }: ColorDialogProps) {
  const [color, setColor] = useState(initialColor);

  function handleSelect(): void {
    onSelect(color);
    onClose();
  }

  return (
    <AppDialog title={title} onClose={onClose}>
      <ColorPicker
        value={initialColor}
        boundedThumb
        thumbSize={30}
        sliderThickness={30}
        onChangeJS={({ hex }) => setColor(hex.slice(0, '#RRGGBB'.length).toUpperCase())}
        style={styles.picker}
      >
        <Panel1 style={styles.panel} />
        <HueSlider style={styles.hueSlider} />
      </ColorPicker>
      <View style={styles.result}>
        <ColorSwatch color={color} />
        <AppText variant="label">{color}</AppText>
      </View>
      <AppButton label="Use this colour" onPress={handleSelect} />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 36, height: 36, borderRadius: RADII.control },
  picker: { gap: 16 },
  panel: { height: 180, borderRadius: RADII.control },
  hueSlider: { borderRadius: 15 },
  result: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
