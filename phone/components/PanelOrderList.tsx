import { Pressable, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { RightPanelKey } from '@mantel/common/board/config';
import { Icon } from '@mantel/common/components/Icon';
import { PANELS } from '@mantel/common/constants/panels';
import { createThemedStyles, useColors } from '@/hooks/useColors';
import { useConfig, useSession } from '@/hooks/useSession';
import { Divider, ListCard } from './ui/Card';
import { IconBadge } from './ui/IconBadge';
import { ROW_HEIGHT, SwitchRow } from './ui/Row';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

function PanelRow({ item: panelKey, drag, isActive }: RenderItemParams<RightPanelKey>) {
  const styles = useStyles();
  const colors = useColors();
  const { sync } = useSession();
  const { panels, rightColumnOrder } = useConfig();
  const { title, icon } = PANELS[panelKey];

  function movePanel(offset: number): void {
    const order = rightColumnOrder.filter((key) => key !== panelKey);
    order.splice(Math.max(0, rightColumnOrder.indexOf(panelKey) + offset), 0, panelKey);
    sync.editConfig({ rightColumnOrder: order });
  }

  return (
    <View style={isActive && styles.draggedRow}>
      <SwitchRow
        title={title}
        isChecked={panels[panelKey]}
        onChange={(isOn) => sync.editConfig({ panels: { [panelKey]: isOn } })}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          movePanel(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        leading={
          <Pressable
            testID={`drag-${panelKey}`}
            accessible={false}
            onPressIn={drag}
            style={styles.handle}
          >
            <Icon name="reorder-three-outline" size={26} color={colors.secondaryText} />
            <IconBadge name={icon} />
          </Pressable>
        }
      />
    </View>
  );
}

export function PanelOrderList() {
  const { sync } = useSession();
  const { rightColumnOrder } = useConfig();
  return (
    <ListCard>
      <DraggableFlatList
        data={rightColumnOrder}
        keyExtractor={(panelKey) => panelKey}
        renderItem={(params) => <PanelRow {...params} />}
        ItemSeparatorComponent={Divider}
        // With its defaults, the list's own scroll handler takes the drag gesture.
        activationDistance={1}
        scrollEnabled={false}
        onDragEnd={({ data, from, to }) =>
          from !== to && sync.editConfig({ rightColumnOrder: data })
        }
      />
    </ListCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  draggedRow: { boxShadow: `0 2px 12px ${colors.backdrop}` },
  handle: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginLeft: -14,
    paddingLeft: 12,
  },
}));
