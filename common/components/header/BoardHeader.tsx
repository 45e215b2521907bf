import { View } from 'react-native';
import { formatDate, formatPastTime } from '../../board/formatting';
import type { HeaderPosition } from '../../board/layout/boardLayout';
import { getNextUp } from '../../board/nextUp';
import { getZonedDate } from '../../board/zonedTime';
import {
  ALERT_HEIGHT,
  HEADER_HEIGHT,
  NOTICE_HEIGHT,
  PANEL_GAP,
} from '../../constants/boardMetrics';
import { createScaledStyles } from '../../hooks/useScale';
import type { BoardContent } from '../boardContent';
import { BoardText } from '../BoardText';
import { AlertBanner } from './AlertBanner';
import { Clock } from './Clock';
import { NextUpLine } from './NextUpLine';
import { NoticeRow } from './NoticeRow';
import { StatusButton } from './StatusButton';

export function getHeaderHeight({ alert, notices }: BoardContent): number {
  const alertHeight = alert ? PANEL_GAP + ALERT_HEIGHT : 0;
  const noticesHeight = notices.length > 0 ? PANEL_GAP + NOTICE_HEIGHT : 0;
  return HEADER_HEIGHT + alertHeight + noticesHeight;
}

interface BoardHeaderProps {
  content: BoardContent;
  position: HeaderPosition;
}

export function BoardHeader({ content, position }: BoardHeaderProps) {
  const styles = useStyles();
  const { nowMs, locale, config, schedule, alert, notices, offlineSinceMs } = content;
  const offlineSince =
    offlineSinceMs === null ? null : formatPastTime(offlineSinceMs, nowMs, locale);

  return (
    <View style={styles.header}>
      <View style={[styles.summary, position === 'center' && styles.center]}>
        <Clock nowMs={nowMs} locale={locale} />
        <BoardText size="date" weight="semibold">
          {formatDate(getZonedDate(nowMs, locale.timeZone), 'full', locale)}
        </BoardText>
        {config.calendarIds.length > 0 && <NextUpLine {...getNextUp(schedule, nowMs, locale)} />}
      </View>
      {alert && <AlertBanner alert={alert} />}
      {notices.length > 0 && <NoticeRow notices={notices} />}
      <View style={styles[position]}>
        <StatusButton offlineSince={offlineSince} />
      </View>
    </View>
  );
}

const useStyles = createScaledStyles({
  header: { gap: PANEL_GAP },
  summary: { height: HEADER_HEIGHT },
  center: { alignItems: 'center' },
  left: { alignItems: 'flex-start' },
  top: { position: 'absolute', top: 0, right: 0 },
});
