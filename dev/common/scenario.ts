import type { EmulatorOptions } from './emulatorClient';
import type { FakeEnvironment } from './fakeEnvironment';
import type { Household } from './household';

/** A loopback port on which nothing listens. */
const CLOSED_PORT = 8089;

export const UNREACHABLE_CLOUD: EmulatorOptions = { firestorePort: CLOSED_PORT };
export const REFUSING_CLOUD: EmulatorOptions = { mockUserToken: { sub: 'another-user' } };

/** A starting state of an app, chosen with `?scenario=<name>`. */
export interface Scenario {
  /**
   * `shared` is the household that `npm run dev` seeds. It and `none` use the device's storage;
   * the others get a new account, with the sample board (the default) or `empty`, in memory.
   */
  account?: 'shared' | 'none' | 'empty';
  /** With this, the app never receives a board. */
  faultyCloud?: EmulatorOptions;
  isSignedOutOfHomes?: boolean;
  /** Runs before the account is seeded. */
  editHousehold?(household: Household): void;
  /** Runs after the account is seeded, before the app starts. */
  editEnvironment?(environment: FakeEnvironment): void;
}

export function removeHomes({ config }: Household): void {
  Object.assign(config, { homes: [], cameraIds: [], accessoryIds: [] });
}
