import { buildReminderRows } from '@mantel/common/board/reminders';
import { ReminderList } from '@mantel/common/components/reminders/ReminderList';
import { COLUMN_HEIGHT, PagedColumns } from '@/components/lists/PagedColumns';
import { TvScreen } from '@/components/TvScreen';
import { useBoard } from '@/hooks/useBoard';

const ROW_HEIGHT = 57;
const ROWS_PER_COLUMN = Math.floor(COLUMN_HEIGHT / ROW_HEIGHT);

export default function RemindersScreen() {
  const { config, schedule, nowMs, locale } = useBoard();
  const rows = buildReminderRows(schedule.reminders, config.daysToShow, nowMs, locale);
  const columns = Array.from({ length: Math.ceil(rows.length / ROWS_PER_COLUMN) }, (_, index) =>
    rows.slice(index * ROWS_PER_COLUMN, (index + 1) * ROWS_PER_COLUMN),
  );
  return (
    <TvScreen title="Reminders" subtitle={`${rows.length} due`}>
      <PagedColumns
        columns={columns}
        renderColumn={(columnRows) => <ReminderList rows={columnRows} />}
      />
    </TvScreen>
  );
}
