import { NOT_SIGNED_IN_STATUS, OFFLINE_STATUS } from '@mantel/common/account/credentials';
import { useSession, useSetting } from '@/hooks/useSession';
import { Screen, type ScreenProps } from './ui/Screen';
import { LoadingCard, StateCard } from './ui/StateCard';

function MissingConfigCard() {
  const { sync } = useSession();
  const cloudStatus = useSetting('cloudStatus');
  if (cloudStatus === 'syncing') return <LoadingCard text="Loading your board…" />;
  return (
    <StateCard
      icon="cloud-offline"
      title={cloudStatus === 'refused' ? NOT_SIGNED_IN_STATUS : OFFLINE_STATUS}
      text="Mantel needs to load your board once before you can change it on this device."
      action={{ label: 'Try again', onPress: sync.syncNow }}
    />
  );
}

/** A screen that edits config. A new installation waits here for the server's copy. */
export function EditorScreen(screenProps: ScreenProps) {
  const hasConfig = useSetting('config') !== null;
  if (hasConfig) return <Screen {...screenProps} />;
  return (
    <Screen {...screenProps} preview={undefined}>
      <MissingConfigCard />
    </Screen>
  );
}
