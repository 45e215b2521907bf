import type { AccountScope, AccountStore } from '@mantel/common/account/accountStore';
import { signIn } from '@mantel/common/firebase/authService';
import type { FirebaseClient } from '@mantel/common/firebase/firebaseClient';
import type { HomeServices } from '@mantel/common/home/homeServices';
import { HUB_PASSWORD, HUB_TWO_FACTOR_CODE, HUB_USERNAME, TEST_PASSWORD } from './testLogins';
import { waitUntil } from './waitUntil';

export async function signInAs<Session extends AccountScope>(
  { firebase, accountStore }: { firebase: FirebaseClient; accountStore: AccountStore<Session> },
  email: string,
): Promise<Session> {
  await signIn(firebase, { email, password: TEST_PASSWORD });
  return waitUntil(() => {
    const { session } = accountStore.getState();
    return session?.account.uid === firebase.auth.currentUser?.uid ? session : null;
  });
}

/** Signs in to each home of the config that the device has received. */
export async function signInToHomes({ homeHub, hubAuthenticator }: HomeServices): Promise<void> {
  for (const { home } of homeHub.getHomeStatuses()) {
    const result = await hubAuthenticator.signIn({
      homeId: home.id,
      url: home.url,
      username: HUB_USERNAME,
      password: HUB_PASSWORD,
    });
    if (result.step === 'twoFactor') await result.submitCode(HUB_TWO_FACTOR_CODE);
  }
}
