import { Image } from 'expo-image';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BlurRadiusConverter } from '../board/blurRadius';
import { getPhotoSource, type Wallpaper, type WallpaperPhoto } from '../board/wallpaper';
import { BOARD_COLORS } from '../constants/boardColors';
import { BOARD_WIDTH } from '../constants/boardMetrics';
import { GradientFill } from './GradientFill';

export interface WallpaperViewProps {
  /** The width of the 16:9 parent, in layout units. */
  width: number;
  wallpaper: Wallpaper;
  /** The gradient is drawn until the first photo has arrived. */
  photo: WallpaperPhoto | null;
  convertBlurRadius: BlurRadiusConverter;
}

export const WallpaperView = memo(function WallpaperView({
  width,
  wallpaper,
  photo,
  convertBlurRadius,
}: WallpaperViewProps) {
  const { kind, gradientStops, angleDeg, blurPx, dim } = wallpaper;
  const [imageWidth, setImageWidth] = useState(BOARD_WIDTH);
  const source = useMemo(() => photo && getPhotoSource(photo), [photo]);

  return (
    <View style={styles.layer} testID="wallpaper">
      {kind === 'photo' && source ? (
        <Image
          testID="wallpaper-photo"
          source={source}
          cachePolicy="none"
          allowDownscaling={false}
          blurRadius={convertBlurRadius({ blurPx, imageWidth, viewWidth: width })}
          onLoad={(event) => setImageWidth(event.source.width)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <GradientFill gradientStops={gradientStops} angleDeg={angleDeg} />
      )}
      <View testID="wallpaper-dim" style={[styles.layer, { opacity: dim }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: BOARD_COLORS.black,
  },
});
