import isEqual from 'lodash.isequal';
import { memo } from 'react';
import { View } from 'react-native';
import { countFittingReminders } from '../../board/layout/panelSizes';
import type { ReminderRow } from '../../board/reminders';
import {
  PANEL_PADDING,
  REMINDERS_BOTTOM_PADDING,
  REMINDERS_TITLE_HEIGHT,
} from '../../constants/boardMetrics';
import { PANELS } from '../../constants/panels';
import { createScaledStyles } from '../../hooks/useScale';
import { BoardText } from '../BoardText';
import { MoreLink } from '../MoreLink';
import { Panel } from '../Panel';
import { ReminderList } from './ReminderList';

interface RemindersPanelProps {
  rows: ReminderRow[];
  height: number;
}

export const RemindersPanel = memo(function RemindersPanel({ rows, height }: RemindersPanelProps) {
  const styles = useStyles();
  const visibleRows = rows.slice(0, countFittingReminders(height));
  const hiddenCount = rows.length - visibleRows.length;
  return (
    <Panel style={styles.panel}>
      <View style={styles.titleRow}>
        <BoardText weight="semibold" role="heading">
          {PANELS.reminders.title}
        </BoardText>
        {hiddenCount > 0 && (
          <MoreLink label={`+${hiddenCount} more`} destination={{ screen: 'reminders' }} />
        )}
      </View>
      <ReminderList rows={visibleRows} />
    </Panel>
  );
}, isEqual);

const useStyles = createScaledStyles({
  panel: { flex: 1, paddingHorizontal: PANEL_PADDING, paddingBottom: REMINDERS_BOTTOM_PADDING },
  titleRow: {
    height: REMINDERS_TITLE_HEIGHT,
    paddingTop: 16,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
