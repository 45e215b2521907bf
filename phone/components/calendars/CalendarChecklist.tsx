import { useConfig, useSession } from '@/hooks/useSession';
import type { DeviceCalendar, EntityType } from '@/services/calendarSource';
import { isSelectionFull, SELECTION_LIMIT_MESSAGE, toggleId } from '../toggleId';
import { ListCard } from '../ui/Card';
import { CheckRow } from '../ui/Row';
import { Section } from '../ui/Section';
import { ErrorText } from '../ui/TextField';
import { ColorDot } from './ColorDot';
import { ENTITY_TEXTS } from './entityTexts';

interface CalendarChecklistProps {
  entityType: EntityType;
  calendars: DeviceCalendar[];
}

/** The calendars or reminder lists, grouped by account. */
export function CalendarChecklist({ entityType, calendars }: CalendarChecklistProps) {
  const { sync } = useSession();
  const { selectionKey } = ENTITY_TEXTS[entityType];
  const selectedIds = useConfig()[selectionKey];
  const accountNames = [...new Set(calendars.map(({ accountName }) => accountName))];

  return (
    <>
      {isSelectionFull(selectedIds) && <ErrorText message={SELECTION_LIMIT_MESSAGE} />}
      {accountNames.map((accountName) => (
        <Section key={accountName} title={accountName}>
          <ListCard>
            {calendars
              .filter((calendar) => calendar.accountName === accountName)
              .map(({ id, title, color, isHidden }) => (
                <CheckRow
                  key={id}
                  title={title}
                  subtitle={
                    isHidden
                      ? 'Hidden or not synced in your calendar app, so it has no events'
                      : undefined
                  }
                  leading={<ColorDot color={color} />}
                  isChecked={selectedIds.includes(id)}
                  onChange={(isChecked) =>
                    sync.editSelection({ [selectionKey]: toggleId(selectedIds, id, isChecked) })
                  }
                />
              ))}
          </ListCard>
        </Section>
      ))}
    </>
  );
}
