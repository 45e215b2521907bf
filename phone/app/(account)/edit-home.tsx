import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { HomeStatus } from '@mantel/common/home/homeHub';
import { CONNECTION_LABELS } from '@mantel/common/home/hubMessages';
import { useHomeHub } from '@mantel/common/hooks/useHomeHub';
import { EditorScreen } from '@/components/EditorScreen';
import { HubSignInCard } from '@/components/homes/HubSignInCard';
import { RenameHomeCard } from '@/components/homes/RenameHomeCard';
import { AppButton } from '@/components/ui/AppButton';
import { ConfirmDialog } from '@/components/ui/AppDialog';
import { ListCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { StateCard } from '@/components/ui/StateCard';
import { useConfig, useSession } from '@/hooks/useSession';

function HomeDetails({ home, connectionState }: HomeStatus) {
  const { sync } = useSession();
  const { homes } = useConfig();
  const [isSigningInAgain, setIsSigningInAgain] = useState(false);
  const [isRemoving, setIsRemoving] = useState(false);
  const isSigningIn = isSigningInAgain || connectionState === 'signedOut';

  function removeHome(): void {
    router.back();
    sync.editConfig({ homes: homes.filter(({ id }) => id !== home.id) });
  }

  return (
    <>
      <ListCard>
        <Row icon="home" title={CONNECTION_LABELS[connectionState]} subtitle={home.url} />
      </ListCard>
      {isSigningIn && (
        <HubSignInCard
          homeId={home.id}
          url={home.url}
          onComplete={() => setIsSigningInAgain(false)}
        />
      )}
      <RenameHomeCard home={home} />
      {!isSigningIn && (
        <AppButton
          variant="plain"
          label="Sign in again"
          onPress={() => setIsSigningInAgain(true)}
        />
      )}
      <AppButton variant="danger" label="Remove this home" onPress={() => setIsRemoving(true)} />
      {isRemoving && (
        <ConfirmDialog
          title={`Remove ${home.name}?`}
          text="Its cameras and accessories leave the board, and every device signs out of it. Nothing changes on the hub."
          confirmLabel="Remove home"
          onConfirm={removeHome}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}

export default function EditHomeScreen() {
  const { homeId } = useLocalSearchParams<{ homeId: string }>();
  const { statuses } = useHomeHub(useSession().home.homeHub);
  const status = statuses.find(({ home }) => home.id === homeId);
  return (
    <EditorScreen title={status?.home.name ?? 'Home'}>
      {status ? (
        <HomeDetails {...status} />
      ) : (
        <StateCard
          icon="home"
          title="This home was removed"
          text="It is no longer part of your board."
          action={{ label: 'Go back', onPress: router.back }}
        />
      )}
    </EditorScreen>
  );
}
