import { DEFAULT_CONFIG, type PanelKey } from '@mantel/common/board/config';
import type { WeatherSymbol } from '@mantel/common/board/weather';
import { HOUR_MS, MINUTE_MS } from '@mantel/common/constants/time';
import { createTimedEvent } from '@mantel/dev-common/calendar/sampleCalendar';
import type { FakeEnvironment } from '@mantel/dev-common/fakeEnvironment';
import { createSampleWeather } from '@mantel/dev-common/home/fakeWeather';
import { HEAVY_SIZE, resizeHousehold, type Household } from '@mantel/dev-common/household';
import {
  REFUSING_CLOUD,
  removeHomes,
  UNREACHABLE_CLOUD,
  type Scenario,
} from '@mantel/dev-common/scenario';
import { waitIndefinitely } from '@mantel/dev-common/waitUntil';

export interface TvScenario extends Scenario {
  hasNoLocation?: boolean;
  /** Cuts the cloud off once the board has arrived, as of this long ago. */
  offlineForMs?: number;
}

const WINTER_HOUR_SYMBOLS: WeatherSymbol[] = [
  'snow',
  'sleet',
  'hail',
  'fog',
  'wind',
  'partlyCloudyNight',
];
const WINTER_DAY_SYMBOLS: WeatherSymbol[] = [
  'heavyRain',
  'thunder',
  'thunderstorm',
  'cloudyWind',
  'severe',
];

function getPastMs(minuteCount: number): number {
  return Date.now() - minuteCount * MINUTE_MS;
}

export function selectPanels(enabledKeys: PanelKey[]): Record<PanelKey, boolean> {
  const panels = { agenda: false, reminders: false, weather: false, cameras: false, home: false };
  enabledKeys.forEach((key) => (panels[key] = true));
  return panels;
}

function createPanelScenario(...enabledKeys: PanelKey[]): TvScenario {
  return { editHousehold: ({ config }) => (config.panels = selectPanels(enabledKeys)) };
}

function unlockDoors({ mainHub }: FakeEnvironment, ...names: string[]): void {
  names.forEach((name) =>
    mainHub.setDeviceState(name, { lockState: 'unlocked', changedAtMs: getPastMs(4) }),
  );
}

function ageWeather({ weatherSource }: FakeEnvironment): void {
  weatherSource.overrides.fetchedAt = new Date(getPastMs(42)).toISOString();
}

function enableNightModeAllDay({ config }: Household): void {
  config.nightMode = { enabled: true, startTime: '00:00', endTime: '23:59' };
}

function addLongTitles({ calendar }: Household): void {
  const title = 'Annual general meeting of the neighbourhood gardening and composting association';
  calendar.events.push(
    createTimedEvent('family', title, getPastMs(30), 'The community hall behind the old library'),
    createTimedEvent('school', '👨‍👩‍👧‍👦'.repeat(150), Date.now() + 2 * HOUR_MS),
    createTimedEvent('sports', 'ארוחת ערב משפחתית', Date.now() + 2.5 * HOUR_MS, 'תל אביב'),
    {
      ...createTimedEvent('household', 'Night train', Date.now() + 6 * HOUR_MS),
      endDate: new Date(Date.now() + 19 * HOUR_MS).toISOString(),
    },
  );
}

export const SCENARIOS = {
  default: { account: 'shared' },
  'fresh-install': { account: 'none' },
  waiting: { account: 'empty' },
  'first-start-offline': { faultyCloud: UNREACHABLE_CLOUD },
  refused: { faultyCloud: REFUSING_CLOUD },
  board: {},
  gradient: { editHousehold: ({ config }) => (config.wallpaper = DEFAULT_CONFIG.wallpaper) },
  'white-wallpaper': {
    editHousehold({ config, calendar }) {
      const gradientStops = [0, 1].map((position) => ({ color: '#FFFFFF', position }));
      config.wallpaper = { ...DEFAULT_CONFIG.wallpaper, gradientStops, dim: 0 };
      calendar.calendars = calendar.calendars.map((entry) => ({ ...entry, color: '#1A237E' }));
    },
  },
  alerts: {
    offlineForMs: 42 * MINUTE_MS,
    editEnvironment(environment) {
      unlockDoors(environment, 'Front Door');
      ageWeather(environment);
      environment.mainHub.setDeviceState('Garage', { doorState: 'open' });
      environment.mainHub.setDeviceState('Side Gate', { reachable: false });
      environment.mainHub.setDeviceState('Driveway', { reachable: false });
    },
  },
  'two-unlocked': {
    editHousehold: ({ config }) => config.accessoryIds.push('maple:skylight', 'maple:back-door'),
    editEnvironment: (environment) => unlockDoors(environment, 'Front Door', 'Back Door'),
  },
  jammed: {
    editEnvironment: ({ mainHub }) => mainHub.setDeviceState('Front Door', { lockState: 'jammed' }),
  },
  'open-door': {
    editEnvironment: ({ mainHub }) =>
      mainHub.setDeviceState('Garage', { doorState: 'open', changedAtMs: getPastMs(12) }),
  },
  overflow: {
    offlineForMs: 29 * HOUR_MS,
    editHousehold(household) {
      resizeHousehold(household, HEAVY_SIZE);
      household.snapshotAgeMs = 30 * HOUR_MS;
      household.config.schemaVersion += 1;
    },
    editEnvironment(environment) {
      unlockDoors(environment, 'Back Door 37');
      ageWeather(environment);
      environment.weatherSource.overrides.attribution =
        'Sample forecast, with an attribution as long as that of a national weather service';
    },
  },
  'long-text': { editHousehold: addLongTitles },
  winter: {
    editHousehold: ({ config }) =>
      Object.assign(config, { clockFormat: '24h', temperatureUnit: 'celsius' }),
    editEnvironment({ weatherSource }) {
      const { hourly, daily } = createSampleWeather(
        0,
        0,
        Intl.DateTimeFormat().resolvedOptions().timeZone,
      );
      weatherSource.overrides = {
        current: { tempC: -12, conditionCode: 'cloudyWind', symbol: 'cloudyWind' },
        hourly: hourly.map((hour, index) => ({
          ...hour,
          tempC: -12 - index,
          symbol: WINTER_HOUR_SYMBOLS[index] ?? 'snow',
        })),
        daily: daily.map((day, index) => ({
          ...day,
          highC: -10 - index,
          lowC: -20 - index,
          symbol: WINTER_DAY_SYMBOLS[index] ?? 'snow',
        })),
      };
    },
  },
  'nothing-selected': {
    hasNoLocation: true,
    editHousehold: (household) =>
      (household.config = { ...DEFAULT_CONFIG, homes: household.config.homes }),
  },
  'nothing-due': {
    editHousehold: ({ calendar }) => Object.assign(calendar, { events: [], reminders: [] }),
  },
  'not-synced': { editHousehold: (household) => (household.snapshotAgeMs = 11 * 24 * HOUR_MS) },
  'no-home': {
    hasNoLocation: true,
    editHousehold: removeHomes,
    editEnvironment: ({ weatherSource }) => (weatherSource.requiresHome = true),
  },
  'hub-signed-out': { isSignedOutOfHomes: true },
  'hub-offline': {
    editEnvironment({ mainHub, weatherSource }) {
      mainHub.setOnline(false);
      weatherSource.isFailing = true;
    },
  },
  loading: {
    editEnvironment({ weatherSource, mainHub }) {
      weatherSource.fetchWeather = waitIndefinitely;
      mainHub.setLiveVideo('stalled');
    },
  },
  'panel-error': { editEnvironment: ({ mainHub }) => mainHub.setStills('throwing') },
  'no-live-video': { editEnvironment: ({ mainHub }) => mainHub.setLiveVideo('failing') },
  night: { editHousehold: enableNightModeAllDay },
  'night-alert': {
    editHousehold: enableNightModeAllDay,
    editEnvironment: (environment) => unlockDoors(environment, 'Front Door'),
  },
  'clock-only': createPanelScenario(),
  'agenda-only': createPanelScenario('agenda'),
  'agenda-weather': createPanelScenario('agenda', 'weather'),
  'agenda-reminders-weather': createPanelScenario('agenda', 'reminders', 'weather'),
  'agenda-home': createPanelScenario('agenda', 'home'),
  'cameras-home': createPanelScenario('cameras', 'home'),
  'no-agenda': createPanelScenario('reminders', 'weather', 'cameras', 'home'),
  'no-weather': createPanelScenario('agenda', 'reminders', 'cameras', 'home'),
} satisfies Record<string, TvScenario>;
