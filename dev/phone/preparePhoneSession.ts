import { writeAcknowledgement } from '@mantel/common/firebase/acknowledgementService';
import { fetchSnapshot } from '@mantel/common/firebase/boardReadService';
import { signInToHomes } from '@mantel/dev-common/signInSteps';
import { waitUntil } from '@mantel/dev-common/waitUntil';
import type { PhoneSession } from '@/sync/phoneSession';
import type { PhoneScenario } from './scenarios';

async function acknowledgeFromTvs({ sync, database }: PhoneSession): Promise<void> {
  await sync.publishChanges();
  const configUpdatedAt = sync.settingsStore.getState().config?.updatedAt ?? '';
  const snapshotGeneratedAt = (await fetchSnapshot(database))?.generatedAt;
  await writeAcknowledgement(database, 'tv-1', {
    name: 'Living Room TV',
    configUpdatedAt,
    snapshotGeneratedAt,
  });
  await writeAcknowledgement(database, 'tv-2', { name: 'Bedroom TV', configUpdatedAt });
}

/** Does what the organiser would have done on this phone before `scenario` starts. */
export async function preparePhoneSession(
  session: PhoneSession,
  scenario: PhoneScenario,
): Promise<void> {
  session.preferences.setState({ hasCompletedWelcome: !scenario.showsWelcome });
  if (scenario.faultyCloud) return;

  session.sync.setAppActive(true);
  await waitUntil(() => {
    const { config, photo } = session.sync.settingsStore.getState();
    return config && config.wallpaper.photoAssetRef === photo?.photoAssetRef;
  });
  if (!scenario.isSignedOutOfHomes) await signInToHomes(session.home);
  if (scenario.hasTvs) await acknowledgeFromTvs(session);
}
