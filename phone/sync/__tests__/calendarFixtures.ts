import { SELECTING_CONFIG } from '@mantel/common/board/__tests__/fixtures';
import type { BoardConfig } from '@mantel/common/board/config';
import type { Snapshot } from '@mantel/common/board/snapshot';
import {
  createCalendarData,
  createFakeCalendarApi,
  type FakeCalendarData,
  type FakeEvent,
} from '@mantel/dev-common/calendar/fakeCalendar';
import { createCalendarSource } from '../../services/createCalendarSource';
import { buildSnapshot } from '../buildSnapshot';

export interface PhoneState extends Partial<FakeCalendarData> {
  platform?: 'ios' | 'android';
  /** An ISO 8601 instant with its offset. */
  now?: string;
  timeZone?: string;
  config?: Partial<BoardConfig>;
  previous?: Snapshot;
}

export function createRawEvent(fields: Partial<FakeEvent> = {}): FakeEvent {
  return {
    id: '1',
    calendarId: 'family',
    title: 'Lunch',
    allDay: false,
    startDate: '2027-02-10T12:00:00.000Z',
    endDate: '2027-02-10T13:00:00.000Z',
    ...fields,
  };
}

/** Passes raw platform values through the real adapter and the snapshot builder. */
export function buildFromRawValues({
  platform = 'ios',
  now = '2027-02-10T09:00Z',
  timeZone = 'UTC',
  config,
  previous,
  ...data
}: PhoneState) {
  const calendarData = createCalendarData({
    calendars: [
      {
        id: 'family',
        title: 'Family',
        color: '#FF0000',
        entityType: 'event',
        ownerAccount: 'Owner@example.com',
      },
      { id: 'work', title: 'Work', color: '#0000FF', entityType: 'event' },
      { id: 'chores', title: 'Chores', color: '#00FF00', entityType: 'reminder' },
    ],
    ...data,
  });
  return buildSnapshot({
    calendarSource: createCalendarSource(createFakeCalendarApi(calendarData), platform),
    config: { ...SELECTING_CONFIG, ...config },
    previous: previous ?? null,
    installationId: 'phone',
    nowMs: Date.parse(now),
    timeZone,
  });
}
