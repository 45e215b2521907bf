import * as fc from 'fast-check';
import type { AgendaDay } from '../agenda';
import { DEFAULT_CONFIG, type BoardConfig } from '../config';
import type { AccessoryState } from '../devices';
import { mergeEvents } from '../events';
import type { LocaleSettings } from '../locale';
import type { Schedule } from '../schedule';
import type { EventItem, Snapshot } from '../snapshot';

export const LOCALE: LocaleSettings = {
  languageTag: 'en-US',
  timeZone: 'UTC',
  clockFormat: '12h',
  temperatureUnit: 'celsius',
};

/** They include DST changes of 30 minutes and at midnight, and offsets of 45 minutes. */
export const timeZoneArbitrary = fc.constantFrom(
  'UTC',
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

export const instantArbitrary = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2029, 0) });

/** Returns `time` (`HH:mm`) in UTC on a day of February 2027, by default Wednesday the 10th. */
export function getTimeMs(time: string, dayOfMonth = 10): number {
  return Date.parse(`2027-02-${String(dayOfMonth).padStart(2, '0')}T${time}Z`);
}

export function createEvent(
  title: string,
  startMs: number,
  endMs: number,
  fields: Partial<EventItem> = {},
): EventItem {
  const [start, end] = [new Date(startMs).toISOString(), new Date(endMs).toISOString()];
  return {
    id: `${title} ${start}`,
    title,
    start,
    end,
    allDay: false,
    calendarColor: '#FF0000',
    ...fields,
  };
}

export function createAllDayEvent(title: string, start: string, end: string): EventItem {
  return { id: title, title, start, end, allDay: true, calendarColor: '#FF0000' };
}

export function createSchedule(events: EventItem[], rangeEnd = '2030-01-01'): Schedule {
  return { events: mergeEvents(events), reminders: [], rangeEnd };
}

export function createAccessoryState(fields: Partial<AccessoryState>): AccessoryState {
  return { id: 'home:accessory', kind: 'lock', reachable: true, changedAtMs: 0, ...fields };
}

/** Returns the rows of each day as text, keyed by the day's name. */
export function formatAgenda(days: AgendaDay[]): Record<string, string[]> {
  return Object.fromEntries(
    days.map(({ name, rows }) => [
      name,
      rows.map(({ timeLabel, title, detail }) =>
        [timeLabel, title, detail].filter(Boolean).join(' | '),
      ),
    ]),
  );
}

export const SELECTING_CONFIG: BoardConfig = {
  ...DEFAULT_CONFIG,
  calendarIds: ['family'],
  reminderListIds: ['chores'],
  sourceDevice: { installationId: 'phone', name: 'Phone' },
};

export function createSnapshot(fields: Partial<Snapshot> = {}): Snapshot {
  return {
    id: 'current',
    sourceInstallationId: 'phone',
    generatedAt: '2027-02-10T09:00:00.000Z',
    rangeStart: '2027-02-10',
    rangeEnd: '2027-02-19',
    events: [],
    reminders: [],
    ...fields,
  };
}
