import { buildAgenda } from '@mantel/common/board/agenda';
import { formatCount } from '@mantel/common/board/formatting';
import { splitAgendaIntoColumns } from '@mantel/common/board/layout/agendaPages';
import { AgendaDayList } from '@mantel/common/components/agenda/AgendaDayList';
import { COLUMN_HEIGHT, PagedColumns } from '@/components/lists/PagedColumns';
import { TvScreen } from '@/components/TvScreen';
import { useBoard } from '@/hooks/useBoard';

export default function AgendaScreen() {
  const { config, schedule, nowMs, locale } = useBoard();
  const days = buildAgenda(schedule, config.daysToShow, nowMs, locale);
  return (
    <TvScreen title="Agenda" subtitle={formatCount(days.length, 'day')}>
      <PagedColumns
        columns={splitAgendaIntoColumns(days, COLUMN_HEIGHT)}
        renderColumn={(columnDays) => <AgendaDayList days={columnDays} />}
      />
    </TvScreen>
  );
}
