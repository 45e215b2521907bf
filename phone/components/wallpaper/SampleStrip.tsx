import { StyleSheet, View } from 'react-native';
import { BoardText } from '@mantel/common/components/BoardText';
import { Panel } from '@mantel/common/components/Panel';
import { BOARD_WIDTH } from '@mantel/common/constants/boardMetrics';
import { RADII } from '@/constants/theme';
import { PreviewCanvas } from '../preview/PreviewCanvas';

/** The part of the board that the strip shows, which lies behind the agenda. */
const ORIGIN = { x: 120, y: 580 };
const INSET = 12;

/** A part of the wallpaper at the TV's own scale, with text in its real size. */
export function SampleStrip() {
  return (
    <View style={styles.strip}>
      <View style={styles.canvas}>
        <PreviewCanvas width={BOARD_WIDTH}>
          <Panel style={styles.panel}>
            <BoardText size="title" weight="medium">
              Sample text
            </BoardText>
            <BoardText size="caption" isSecondary>
              Actual size on the TV
            </BoardText>
          </Panel>
        </PreviewCanvas>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: 108, borderRadius: RADII.card, overflow: 'hidden' },
  canvas: { position: 'absolute', left: -ORIGIN.x, top: -ORIGIN.y },
  panel: {
    position: 'absolute',
    left: ORIGIN.x + INSET,
    top: ORIGIN.y + INSET,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: RADII.card,
  },
});
