import { View } from 'react-native';
import { buildAgenda, describeHiddenDays } from '../../board/agenda';
import { fitAgenda, getRowStretch } from '../../board/layout/agendaPages';
import type { LocaleSettings } from '../../board/locale';
import type { Schedule } from '../../board/schedule';
import { buildTimeline } from '../../board/timeline';
import { BOARD_COLORS } from '../../constants/boardColors';
import { PANEL_PADDING, TIMELINE_HEIGHT } from '../../constants/boardMetrics';
import { createScaledStyles } from '../../hooks/useScale';
import { MoreLink } from '../MoreLink';
import { Panel } from '../Panel';
import { AgendaDayList } from './AgendaDayList';
import { TimelineView } from './TimelineView';

interface AgendaPanelProps {
  schedule: Schedule;
  daysToShow: number;
  nowMs: number;
  locale: LocaleSettings;
  height: number;
}

export function AgendaPanel({ schedule, daysToShow, nowMs, locale, height }: AgendaPanelProps) {
  const styles = useStyles();
  const days = buildAgenda(schedule, daysToShow, nowMs, locale);
  const listHeight = height - TIMELINE_HEIGHT;
  const { visibleDays, hiddenDays } = fitAgenda(days, listHeight);
  const moreLabel = describeHiddenDays(hiddenDays, nowMs, locale);

  return (
    <Panel style={styles.panel}>
      <TimelineView {...buildTimeline(schedule.events, nowMs, locale)} />
      <View style={styles.days}>
        <AgendaDayList days={visibleDays} stretch={getRowStretch(visibleDays, listHeight)} />
      </View>
      {moreLabel && (
        <View style={styles.footer}>
          <MoreLink label={moreLabel} destination={{ screen: 'agenda' }} />
        </View>
      )}
    </Panel>
  );
}

const useStyles = createScaledStyles({
  panel: { flex: 1, paddingHorizontal: PANEL_PADDING },
  days: { borderTopWidth: 1, borderTopColor: BOARD_COLORS.divider },
  footer: { position: 'absolute', right: PANEL_PADDING, bottom: 11 },
});
