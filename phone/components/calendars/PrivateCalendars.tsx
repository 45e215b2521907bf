import { useConfig, useSession } from '@/hooks/useSession';
import type { DeviceCalendar } from '@/services/calendarSource';
import { toggleId } from '../toggleId';
import { ListCard } from '../ui/Card';
import { SwitchRow } from '../ui/Row';
import { Section } from '../ui/Section';
import { ColorDot } from './ColorDot';

export function PrivateCalendars({ calendars }: { calendars: DeviceCalendar[] }) {
  const { sync } = useSession();
  const { calendarIds, redactedCalendarIds } = useConfig();
  const selectedCalendars = calendars.filter(({ id }) => calendarIds.includes(id));
  if (selectedCalendars.length === 0) return null;

  return (
    <Section
      title="Private calendars"
      footnote="The TV shows only the times. Titles and places never leave this device."
    >
      <ListCard>
        {selectedCalendars.map(({ id, title, color }) => (
          <SwitchRow
            key={id}
            title={title}
            subtitle="Show as Busy"
            leading={<ColorDot color={color} />}
            isChecked={redactedCalendarIds.includes(id)}
            onChange={(isRedacted) =>
              sync.editSelection({
                redactedCalendarIds: toggleId(redactedCalendarIds, id, isRedacted),
              })
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
