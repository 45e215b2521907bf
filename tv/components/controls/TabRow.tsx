import { View } from 'react-native';
import { BoardText } from '@mantel/common/components/BoardText';
import { BOARD_COLORS } from '@mantel/common/constants/boardColors';
import { createScaledStyles } from '@mantel/common/hooks/useScale';
import { Focusable } from './Focusable';
import { FocusRegion } from './FocusRegion';

export const TAB_HEIGHT = 52;

interface TabRowProps {
  tabs: string[];
  selectedTab: string;
  /** Precedes each tab in its label for screen readers. */
  labelPrefix: string;
  isPreferred?: boolean;
  onSelect(tab: string): void;
}

/** Tabs that are selected by moving focus onto them, so Left and Right switch between them. */
export function TabRow({ tabs, selectedTab, labelPrefix, isPreferred, onSelect }: TabRowProps) {
  const styles = useStyles();
  return (
    <FocusRegion style={styles.row}>
      {tabs.map((tab) => (
        <Focusable
          key={tab}
          role="tab"
          isSelected={tab === selectedTab}
          label={`${labelPrefix} ${tab}`}
          radius={TAB_HEIGHT / 2}
          isPreferred={isPreferred && tab === selectedTab}
          onFocus={() => onSelect(tab)}
          onPress={() => onSelect(tab)}
        >
          <View style={[styles.tab, tab === selectedTab && styles.selectedTab]}>
            <BoardText size="label" weight="semibold" isSecondary={tab !== selectedTab}>
              {tab}
            </BoardText>
          </View>
        </Focusable>
      ))}
    </FocusRegion>
  );
}

const useStyles = createScaledStyles({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 9 },
  tab: {
    height: TAB_HEIGHT,
    minWidth: TAB_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: TAB_HEIGHT / 2,
  },
  selectedTab: { backgroundColor: BOARD_COLORS.fill },
});
