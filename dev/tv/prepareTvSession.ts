import { terminate } from 'firebase/firestore/lite';
import { terminateDatabase } from '@mantel/common/firebase/database';
import type { FakeEnvironment } from '@mantel/dev-common/fakeEnvironment';
import { SAMPLE_LOCATION } from '@mantel/dev-common/household';
import { signInToHomes } from '@mantel/dev-common/signInSteps';
import { waitUntil } from '@mantel/dev-common/waitUntil';
import type { TvSession } from '@/sync/tvSession';
import type { TvScenario } from './scenarios';

/** Does what the household would have done on this TV before `scenario` starts. */
export async function prepareTvSession(
  { boardStore, preferences, home, database }: TvSession,
  scenario: TvScenario,
  environment: FakeEnvironment,
): Promise<void> {
  if (scenario.faultyCloud) return;
  await waitUntil(() => {
    const { hasServerAnswered, config, snapshot, photo } = boardStore.getState();
    const hasPhoto = config?.wallpaper.photoAssetRef === photo?.photoAssetRef;
    return hasServerAnswered && hasPhoto && (snapshot || !config?.sourceDevice);
  });

  if (!scenario.isSignedOutOfHomes) await signInToHomes(home);
  if (!scenario.hasNoLocation && !preferences.getState().weatherLocation) {
    preferences.setState({ weatherLocation: SAMPLE_LOCATION });
  }
  if (scenario.offlineForMs) {
    await Promise.all([terminateDatabase(database), terminate(database.liteFirestore)]);
    boardStore.setState({ offlineSinceMs: Date.now() - scenario.offlineForMs });
    environment.setConnected(false);
  }
}
