import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { getGradientEndpoints } from '../board/gradient';
import type { Wallpaper } from '../board/wallpaper';

type AtLeastTwo<Item> = [Item, Item, ...Item[]];

/** Fills a 16:9 parent. The wallpaper schema guarantees at least two stops. */
export function GradientFill({
  gradientStops,
  angleDeg,
}: Pick<Wallpaper, 'gradientStops' | 'angleDeg'>) {
  const stops = [...gradientStops].sort((first, second) => first.position - second.position);
  return (
    <LinearGradient
      colors={stops.map(({ color }) => color) as AtLeastTwo<string>}
      locations={stops.map(({ position }) => position) as AtLeastTwo<number>}
      {...getGradientEndpoints(angleDeg)}
      style={StyleSheet.absoluteFill}
    />
  );
}
