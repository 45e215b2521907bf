import { deleteApp } from 'firebase/app';
import { fetchConfig, fetchPhoto, fetchSnapshot } from '@mantel/common/firebase/boardReadService';
import { createEmulatorClient, EMULATOR_HOST, PROJECT_ID } from '@mantel/dev-common/emulatorClient';
import { createHousehold, type Household } from '@mantel/dev-common/household';
import { FIRESTORE_PORT } from '@mantel/dev-common/ports';
import { seedAccount } from '@mantel/dev-common/seedAccount';
import { registerCleanup } from './cleanup';

const DOCUMENTS_URL = `http://${EMULATOR_HOST}:${FIRESTORE_PORT}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;

export type TestCloud = Awaited<ReturnType<typeof createCloud>>;

export interface CloudOptions {
  household?: Household;
  /** Creates the account without documents. */
  isEmpty?: boolean;
}

/** Creates an account on the emulators, and reads its documents past any device's faults. */
export async function createCloud({
  household = createHousehold('UTC'),
  isEmpty,
}: CloudOptions = {}) {
  const account = await seedAccount(isEmpty ? null : household);
  const client = createEmulatorClient({ mockUserToken: { sub: account.uid } });
  const database = { ...client.createFirestore(), uid: account.uid };
  registerCleanup(() => deleteApp(client.auth.app));

  return {
    ...account,
    household,
    database,
    fetchConfig: () => fetchConfig(database),
    fetchSnapshot: () => fetchSnapshot(database),
    fetchPhoto: () => fetchPhoto(database),

    /** Returns the account's documents as stored, with their update times. */
    async fetchRawDocuments(): Promise<{ name: string; updateTime: string }[]> {
      const listings = ['board', 'acknowledgements'].map(async (collectionId) => {
        const response = await fetch(`${DOCUMENTS_URL}/users/${account.uid}/${collectionId}`, {
          headers: { Authorization: 'Bearer owner' },
        });
        return JSON.parse(await response.text()).documents ?? [];
      });
      return (await Promise.all(listings)).flat();
    },
  };
}
