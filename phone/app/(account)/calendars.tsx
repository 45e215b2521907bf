import { CalendarChecklist } from '@/components/calendars/CalendarChecklist';
import { CalendarGate } from '@/components/calendars/CalendarGate';
import { DaysStepper } from '@/components/calendars/DaysStepper';
import { PrivateCalendars } from '@/components/calendars/PrivateCalendars';
import { EditorScreen } from '@/components/EditorScreen';

export default function CalendarsScreen() {
  return (
    <EditorScreen title="Calendars">
      <DaysStepper />
      <CalendarGate entityType="event">
        {(calendars) => (
          <>
            <CalendarChecklist entityType="event" calendars={calendars} />
            <PrivateCalendars calendars={calendars} />
          </>
        )}
      </CalendarGate>
    </EditorScreen>
  );
}
