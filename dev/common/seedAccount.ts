import { deleteApp } from 'firebase/app';
import { createUserWithEmailAndPassword } from 'firebase/auth';
import type { Account } from '@mantel/common/firebase/authService';
import { writeConfigPatch, writeSnapshot } from '@mantel/common/firebase/boardWriteService';
import type { Database } from '@mantel/common/firebase/database';
import { createCalendarSource } from '../../phone/services/createCalendarSource';
import { buildSnapshot } from '../../phone/sync/buildSnapshot';
import { createFakeCalendarApi } from './calendar/fakeCalendar';
import { createEmulatorClient } from './emulatorClient';
import type { Household } from './household';
import { createUniqueEmail, TEST_PASSWORD } from './testLogins';

async function writeBoard(database: Database, household: Household): Promise<void> {
  const { config, photo, calendar, timeZone, snapshotAgeMs } = household;
  await writeConfigPatch(database, config, config.wallpaper.photoAssetRef ? photo : null);
  if (!config.sourceDevice) return;
  const { snapshot } = await buildSnapshot({
    calendarSource: createCalendarSource(createFakeCalendarApi(calendar), 'ios'),
    config,
    previous: null,
    installationId: config.sourceDevice.installationId,
    nowMs: Date.now() - snapshotAgeMs,
    timeZone,
  });
  await writeSnapshot(database, snapshot);
}

/** Creates an account on the emulators, with the board of `household` or with no documents. */
export async function seedAccount(
  household: Household | null,
  email = createUniqueEmail(),
): Promise<Account> {
  const { auth, createFirestore } = createEmulatorClient();
  const { user } = await createUserWithEmailAndPassword(auth, email, TEST_PASSWORD);
  if (household) await writeBoard({ ...createFirestore(), uid: user.uid }, household);
  await deleteApp(auth.app);
  return { uid: user.uid, email };
}
