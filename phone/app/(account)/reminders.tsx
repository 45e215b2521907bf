import { CalendarChecklist } from '@/components/calendars/CalendarChecklist';
import { CalendarGate } from '@/components/calendars/CalendarGate';
import { EditorScreen } from '@/components/EditorScreen';
import { Hint } from '@/components/ui/Hint';

export default function ReminderListsScreen() {
  return (
    <EditorScreen title="Reminder lists">
      <CalendarGate entityType="reminder">
        {(lists) => (
          <>
            <CalendarChecklist entityType="reminder" calendars={lists} />
            <Hint
              icon="time-outline"
              text="The board shows reminders that have a due date, with overdue ones first."
            />
          </>
        )}
      </CalendarGate>
    </EditorScreen>
  );
}
