import { DEFAULT_CONFIG } from '@mantel/common/board/config';
import { HEAVY_SIZE, resizeHousehold } from '@mantel/dev-common/household';
import {
  REFUSING_CLOUD,
  removeHomes,
  UNREACHABLE_CLOUD,
  type Scenario,
} from '@mantel/dev-common/scenario';

export interface PhoneScenario extends Scenario {
  showsWelcome?: boolean;
  /** The platform that the calendar adapter behaves as. */
  platform?: 'android';
  /** Adds one TV that has the latest setup and one that does not. */
  hasTvs?: boolean;
}

export const SCENARIOS = {
  default: { account: 'shared' },
  'fresh-install': {
    account: 'none',
    editEnvironment: ({ calendar }) =>
      (calendar.permissions = { event: 'undetermined', reminder: 'undetermined' }),
  },
  welcome: {
    account: 'empty',
    showsWelcome: true,
    editEnvironment: ({ calendar }) => (calendar.permissions.reminder = 'denied'),
  },
  'new-account': {
    account: 'empty',
    editEnvironment: ({ calendar }) => (calendar.permissions.event = 'undetermined'),
  },
  board: {
    editHousehold: ({ config }) => (config.nightMode = { ...config.nightMode, enabled: true }),
  },
  'two-tvs': { hasTvs: true },
  gradient: { editHousehold: ({ config }) => (config.wallpaper = DEFAULT_CONFIG.wallpaper) },
  offline: { editEnvironment: ({ setConnected }) => setConnected(false) },
  'first-start-offline': { faultyCloud: UNREACHABLE_CLOUD },
  refused: { faultyCloud: REFUSING_CLOUD },
  denied: {
    editEnvironment: ({ calendar }) =>
      (calendar.permissions = { event: 'denied', reminder: 'denied' }),
  },
  loading: { editEnvironment: ({ calendar }) => (calendar.isStalled = true) },
  'read-error': { editEnvironment: ({ calendar }) => (calendar.isFailing = true) },
  'no-calendars': {
    account: 'empty',
    editEnvironment: ({ calendar }) => (calendar.calendars = []),
  },
  android: {
    account: 'empty',
    platform: 'android',
    editEnvironment({ calendar }) {
      calendar.calendars = calendar.calendars.map((entry) => ({
        ...entry,
        isVisible: entry.id !== 'holidays',
      }));
    },
  },
  'second-device': {
    editHousehold: ({ config }) =>
      (config.sourceDevice = { installationId: 'kitchen-tablet', name: 'Kitchen iPad' }),
  },
  'no-home': { editHousehold: removeHomes },
  'hub-signed-out': { isSignedOutOfHomes: true },
  'hub-offline': { editEnvironment: ({ mainHub }) => mainHub.setOnline(false) },
  'large-home': {
    editHousehold(household) {
      resizeHousehold(household, { ...HEAVY_SIZE, accessoryCount: 3000 });
      household.config.accessoryIds.splice(HEAVY_SIZE.accessoryCount);
    },
  },
} satisfies Record<string, PhoneScenario>;
