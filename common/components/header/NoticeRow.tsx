import { View } from 'react-native';
import type { Notice } from '../../board/notices';
import { NOTICE_HEIGHT, PANEL_GAP, TILE_RADIUS } from '../../constants/boardMetrics';
import { createScaledStyles } from '../../hooks/useScale';
import { BoardIcon } from '../BoardIcon';
import { BoardText } from '../BoardText';
import type { IconName } from '../Icon';
import { Panel } from '../Panel';

const NOTICES: Record<Notice, { text: string; icon: IconName }> = {
  staleSnapshot: { text: 'Open the phone app to refresh', icon: 'phone-portrait-outline' },
  newerSchema: { text: 'Update the TV app', icon: 'arrow-down-circle-outline' },
};

export function NoticeRow({ notices }: { notices: Notice[] }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {notices.map((notice) => (
        <Panel key={notice} style={styles.notice}>
          <BoardIcon name={NOTICES[notice].icon} size={28} />
          <BoardText size="label" weight="medium">
            {NOTICES[notice].text}
          </BoardText>
        </Panel>
      ))}
    </View>
  );
}

const useStyles = createScaledStyles({
  row: { height: NOTICE_HEIGHT, flexDirection: 'row', gap: PANEL_GAP },
  notice: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 26,
    borderRadius: TILE_RADIUS,
  },
});
