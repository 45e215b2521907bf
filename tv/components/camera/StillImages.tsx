import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import type { CameraStill } from '@/hooks/useCameraStill';

interface StillImagesProps {
  still: CameraStill;
  contentFit: 'cover' | 'contain';
}

export function StillImages({ still, contentFit }: StillImagesProps) {
  return still.urls.map((url) => (
    <Image
      key={url}
      testID="camera-still"
      source={url}
      // The default policy would write every still to disk.
      cachePolicy="none"
      contentFit={contentFit}
      onLoad={() => still.finishRequest(url, 'loaded')}
      onError={() => still.finishRequest(url, 'failed')}
      style={StyleSheet.absoluteFill}
    />
  ));
}
