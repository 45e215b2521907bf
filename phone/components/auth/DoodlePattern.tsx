import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '@mantel/common/components/Icon';
import { useColors } from '@/hooks/useColors';

const CELL_WIDTH = 86;
const CELL_HEIGHT = 74;
const DOODLES: IconName[] = [
  'calendar-outline',
  'bulb-outline',
  'partly-sunny-outline',
  'key-outline',
  'tv-outline',
  'alarm-outline',
  'home-outline',
];
const ROTATIONS_DEG = [-16, 10, -6, 18, -12];

export function DoodlePattern() {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const columnCount = Math.ceil(width / CELL_WIDTH) + 1;
  const doodleCount = columnCount * Math.ceil(height / CELL_HEIGHT);

  return (
    <View style={styles.pattern} aria-hidden>
      {Array.from({ length: doodleCount }, (_, index) => {
        const rowIndex = Math.floor(index / columnCount);
        const columnIndex = index % columnCount;
        const position = {
          left: (columnIndex - (rowIndex % 2) / 2) * CELL_WIDTH - 12,
          top: rowIndex * CELL_HEIGHT + 20,
          transform: [{ rotate: `${ROTATIONS_DEG[index % ROTATIONS_DEG.length]}deg` }],
        };
        const name = DOODLES[(columnIndex + 4 * rowIndex) % DOODLES.length] ?? 'home-outline';
        return (
          <View key={index} style={[styles.doodle, position]}>
            <Icon name={name} size={32} color={colors.doodle} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pattern: { position: 'absolute', inset: 0, overflow: 'hidden' },
  doodle: { position: 'absolute' },
});
