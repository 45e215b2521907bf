import { colord, type HsvColor } from 'colord';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '@/constants/theme';
import { AppButton } from '../ui/AppButton';
import { AppDialog } from '../ui/AppDialog';
import { AppText } from '../ui/AppText';
import { ColorPicker } from './ColorPicker';

interface ColorDialogProps {
  title: string;
  initialColor: string;
  onSelect(color: string): void;
  onClose(): void;
}

export function ColorDialog({ title, initialColor, onSelect, onClose }: ColorDialogProps) {
  // Kept as HSV, because a grey or black has no hue to recover from its hex value.
  const [editedColor, setEditedColor] = useState<HsvColor>();
  const hexColor = colord(editedColor ?? initialColor)
    .toHex()
    .toUpperCase();

  function handleSelect(): void {
    onSelect(hexColor);
    onClose();
  }

  return (
    <AppDialog title={title} onClose={onClose}>
      <View style={styles.result}>
        <View style={[styles.swatch, { backgroundColor: hexColor }]} />
        <AppText variant="label" style={styles.hexText}>
          {hexColor}
        </AppText>
      </View>
      <View style={styles.picker}>
        <ColorPicker
          color={editedColor ?? colord(initialColor).toHsv()}
          onChange={setEditedColor}
        />
      </View>
      <AppButton label="Use this colour" onPress={handleSelect} />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  swatch: { flex: 1, height: 64, borderRadius: RADII.control },
  hexText: { minWidth: 80 },
  picker: { gap: 14, marginBottom: 14 },
});
