import { DEFAULT_CONFIG, type BoardConfig } from '@mantel/common/board/config';
import type { WallpaperPhoto } from '@mantel/common/board/wallpaper';
import { DAY_MS, HOUR_MS } from '@mantel/common/constants/time';
import duskPhoto from './assets/duskPhoto.json';
import type { FakeCalendarData } from './calendar/fakeCalendar';
import { createSampleCalendar, createTimedEvent } from './calendar/sampleCalendar';
import { createDevices, createSampleHomes, type FakeHome } from './home/sampleHomes';

export const SOURCE_INSTALLATION_ID = 'dev-phone';
export const SAMPLE_LOCATION = { name: 'Portland', latitude: 45.52, longitude: -122.68 };

/** What a household's phone, hubs and cloud account hold. */
export interface Household {
  timeZone: string;
  calendar: FakeCalendarData;
  homes: [FakeHome, FakeHome];
  config: BoardConfig;
  photo: WallpaperPhoto;
  /** How long ago the seeded snapshot was published. */
  snapshotAgeMs: number;
}

export function createHousehold(
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
): Household {
  const homes = createSampleHomes();
  const deviceIds = homes[0].devices.map(({ id }) => id);
  return {
    timeZone,
    calendar: createSampleCalendar(Date.now(), timeZone),
    homes,
    photo: duskPhoto,
    snapshotAgeMs: 0,
    config: {
      ...DEFAULT_CONFIG,
      sourceDevice: { installationId: SOURCE_INSTALLATION_ID, name: 'Family iPhone' },
      calendarIds: ['family', 'sports', 'school', 'household'],
      reminderListIds: ['chores', 'homework', 'bills'],
      wallpaper: {
        ...DEFAULT_CONFIG.wallpaper,
        kind: 'photo',
        photoAssetRef: duskPhoto.photoAssetRef,
        blurPx: 14,
      },
      homes: homes.map(({ id, name, url }) => ({ id, name, url })),
      cameraIds: deviceIds.slice(0, 3),
      accessoryIds: deviceIds.slice(3, 9),
    },
  };
}

export interface HouseholdSize {
  dayCount: number;
  eventCount: number;
  reminderCount: number;
  cameraCount: number;
  accessoryCount: number;
}

export const HEAVY_SIZE: HouseholdSize = {
  dayCount: 14,
  eventCount: 200,
  reminderCount: 100,
  cameraCount: 12,
  accessoryCount: 60,
};

/** Returns `count` items, by repeating `items`. */
function repeatItems<Item>(items: Item[], count: number): Item[] {
  return Array.from({ length: Math.ceil(count / items.length) }, () => items)
    .flat()
    .slice(0, count);
}

/** Replaces the events, reminders and first home's devices with the numbers in `size`. */
export function resizeHousehold(
  { calendar, config, homes: [home] }: Household,
  size: HouseholdSize,
): void {
  const firstSlotMs = Math.ceil(Date.now() / HOUR_MS) * HOUR_MS;
  const getSlotMs = (fraction: number) =>
    firstSlotMs + Math.floor((fraction * (size.dayCount - 1) * DAY_MS) / HOUR_MS) * HOUR_MS;

  const timedEvents = calendar.events.filter(
    (event) => !event.allDay && config.calendarIds.includes(event.calendarId),
  );
  calendar.events = repeatItems(timedEvents, size.eventCount).map((event, index) => ({
    ...createTimedEvent(
      event.calendarId,
      `${event.title}`,
      getSlotMs(index / size.eventCount),
      event.location ?? undefined,
    ),
    id: `event-${index}`,
  }));
  calendar.reminders = repeatItems(calendar.reminders, size.reminderCount).map(
    (reminder, index) => ({
      ...reminder,
      id: `reminder-${index}`,
      dueDate: new Date(getSlotMs((index - 1) / size.reminderCount)).toISOString(),
    }),
  );

  const createCopies = (isCamera: boolean, count: number) =>
    createDevices(
      home.id,
      repeatItems(
        home.devices.filter(({ kind }) => (kind === 'camera') === isCamera),
        count,
      ).map(({ kind, name, roomName = '', state }, index) => [
        kind,
        `${name} ${index + 1}`,
        roomName,
        state,
      ]),
    );
  const cameras = createCopies(true, size.cameraCount);
  const accessories = createCopies(false, size.accessoryCount);
  home.devices = [...cameras, ...accessories];
  config.cameraIds = cameras.map(({ id }) => id);
  config.accessoryIds = accessories.map(({ id }) => id);
  config.daysToShow = size.dayCount;
}
