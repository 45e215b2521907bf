import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BOARD_COLORS } from '@mantel/common/constants/boardColors';
import { BOARD_ASPECT_RATIO } from '@mantel/common/constants/boardMetrics';
import { RADII } from '@/constants/theme';
import { PreviewCanvas } from './PreviewCanvas';

interface PreviewFrameProps {
  label: string;
  isRounded?: boolean;
  children: ReactNode;
}

/** A 16:9 picture of the TV, as wide as its parent. */
export function PreviewFrame({ label, isRounded = true, children }: PreviewFrameProps) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, isRounded && styles.rounded]}
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {width > 0 && (
        <View style={StyleSheet.absoluteFill}>
          <PreviewCanvas width={width}>{children}</PreviewCanvas>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: BOARD_ASPECT_RATIO,
    overflow: 'hidden',
    backgroundColor: BOARD_COLORS.sheet,
  },
  rounded: { borderRadius: RADII.card },
});
