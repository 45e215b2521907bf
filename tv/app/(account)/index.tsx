import { router } from 'expo-router';
import { useStore } from 'zustand';
import { OFFLINE_STATUS } from '@mantel/common/account/credentials';
import { signOut } from '@mantel/common/firebase/authService';
import { Board } from '@/components/board/Board';
import { TvButton } from '@/components/controls/TvButton';
import { SetupSteps } from '@/components/SetupSteps';
import { SIGN_IN_PROMPT, WaitingScreen } from '@/components/WaitingScreen';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';

function SettingsButton() {
  return (
    <TvButton label="Open TV Settings" isPreferred onPress={() => router.navigate('/settings')} />
  );
}

export default function BoardScreen() {
  const { firebase } = useServices();
  const { account, boardStore } = useSession();
  const { config, hasServerAnswered, isRefused, offlineSinceMs } = useStore(boardStore);

  if (isRefused) {
    return (
      <WaitingScreen subtitle={SIGN_IN_PROMPT}>
        <SetupSteps />
        <SettingsButton />
      </WaitingScreen>
    );
  }
  if (config) return <Board />;
  if (!hasServerAnswered) {
    return (
      <WaitingScreen
        title="Getting your board"
        subtitle={offlineSinceMs === null ? 'This takes a moment.' : OFFLINE_STATUS}
      >
        <SettingsButton />
      </WaitingScreen>
    );
  }
  return (
    <WaitingScreen subtitle="Your board appears here by itself.">
      <SetupSteps email={account.email} />
      <TvButton label="Use a different account" isPreferred onPress={() => signOut(firebase)} />
    </WaitingScreen>
  );
}
