import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_ANGLE_DEG } from '@mantel/common/board/wallpaper';
import { createGradientStops } from '@/constants/gradientPresets';
import { RADII } from '@/constants/theme';
import { useConfig, useSession } from '@/hooks/useSession';
import { ListCard } from '../ui/Card';
import { LinkRow } from '../ui/Row';
import { SliderField } from '../ui/SliderField';
import { ColorDialog } from './ColorDialog';

interface ColorRowProps {
  title: string;
  color: string;
  onSelect(color: string): void;
}

function ColorRow({ title, color, onSelect }: ColorRowProps) {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <LinkRow
        title={title}
        subtitle={color}
        leading={<View style={[styles.swatch, { backgroundColor: color }]} />}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <ColorDialog
          title={title}
          initialColor={color}
          onSelect={onSelect}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function CustomGradient() {
  const { sync } = useSession();
  const { gradientStops, angleDeg } = useConfig().wallpaper;
  const startColor = gradientStops[0]?.color ?? '';
  const endColor = gradientStops.at(-1)?.color ?? '';

  function setColors(...colors: string[]): void {
    sync.editConfig({ wallpaper: { gradientStops: createGradientStops(...colors) } });
  }

  return (
    <ListCard>
      <ColorRow
        title="Start colour"
        color={startColor}
        onSelect={(color) => setColors(color, endColor)}
      />
      <ColorRow
        title="End colour"
        color={endColor}
        onSelect={(color) => setColors(startColor, color)}
      />
      <View style={styles.angle}>
        <SliderField
          label="Angle"
          value={angleDeg}
          max={MAX_ANGLE_DEG}
          unit="°"
          onChange={(newAngleDeg) => sync.editConfig({ wallpaper: { angleDeg: newAngleDeg } })}
        />
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 36, height: 36, borderRadius: RADII.control },
  angle: { padding: 16 },
});
