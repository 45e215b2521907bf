import { StyleSheet } from 'react-native';
import { BoardText } from '@mantel/common/components/BoardText';
import { Panel } from '@mantel/common/components/Panel';
import { TILE_RADIUS } from '@mantel/common/constants/boardMetrics';
import { createScaledStyles } from '@mantel/common/hooks/useScale';
import { Focusable } from '../controls/Focusable';
import type { Place } from './places';

export function PlaceTile({ place, onPress }: { place: Place; onPress(): void }) {
  const styles = useStyles();
  return (
    <Focusable
      label={`${place.name}, ${place.region}`}
      radius={TILE_RADIUS}
      style={StyleSheet.absoluteFill}
      onPress={onPress}
    >
      <Panel style={styles.tile}>
        <BoardText size="title" weight="medium">
          {place.name}
        </BoardText>
        <BoardText size="caption" isSecondary>
          {place.region}
        </BoardText>
      </Panel>
    </Focusable>
  );
}

const useStyles = createScaledStyles({
  tile: { flex: 1, justifyContent: 'center', paddingHorizontal: 26, borderRadius: TILE_RADIUS },
});
