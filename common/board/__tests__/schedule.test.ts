import { buildSchedule } from '../schedule';
import { createEvent, createSnapshot, SELECTING_CONFIG } from './fixtures';

const SNAPSHOT = createSnapshot({ events: [createEvent('Lunch', 0, 1)] });

it('has the events of the source device', () => {
  expect(buildSchedule(SELECTING_CONFIG, SNAPSHOT).events).toMatchObject([{ title: 'Lunch' }]);
});

it('ignores the snapshot of a previous source device', () => {
  expect(buildSchedule(SELECTING_CONFIG, { ...SNAPSHOT, sourceInstallationId: 'tablet' })).toEqual({
    events: [],
    reminders: [],
    rangeEnd: null,
  });
});

it('has no events once no calendar is selected', () => {
  expect(buildSchedule({ ...SELECTING_CONFIG, calendarIds: [] }, SNAPSHOT).events).toEqual([]);
});
