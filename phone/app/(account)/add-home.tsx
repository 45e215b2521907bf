import { router } from 'expo-router';
import { useState } from 'react';
import { MAX_HOME_COUNT } from '@mantel/common/board/config';
import { sanitizeText } from '@mantel/common/board/publishedText';
import { EditorScreen } from '@/components/EditorScreen';
import { HubAddressCard } from '@/components/homes/HubAddressCard';
import { HubSignInCard } from '@/components/homes/HubSignInCard';
import { PillButton } from '@/components/ui/AppButton';
import { ListCard } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { Row } from '@/components/ui/Row';
import { StateCard } from '@/components/ui/StateCard';
import { useServices } from '@/hooks/useServices';
import { useConfig, useSession } from '@/hooks/useSession';

function AddHomeSteps() {
  const { createId } = useServices();
  const { sync } = useSession();
  const { homes } = useConfig();
  const [newHomeId] = useState(createId);
  const [url, setUrl] = useState<string>();

  if (homes.length >= MAX_HOME_COUNT) {
    return (
      <StateCard
        icon="home"
        title={`A board can have up to ${MAX_HOME_COUNT} homes`}
        text="Remove a home before you add another."
        action={{ label: 'Back to Homes', onPress: router.back }}
      />
    );
  }
  if (!url) return <HubAddressCard onResolve={setUrl} />;

  // An address that the board already has is a sign-in to that home.
  const existingHome = homes.find((home) => home.url === url);
  const addHome = (hubName: string) => {
    const name = sanitizeText(hubName) || 'Home';
    if (!existingHome) sync.editConfig({ homes: [...homes, { id: newHomeId, name, url }] });
    router.dismissTo('/home-devices');
  };
  return (
    <>
      <ListCard>
        <Row
          title="Hub found"
          subtitle={url}
          trailing={
            <PillButton label="Change" subject="address" onPress={() => setUrl(undefined)} />
          }
        />
      </ListCard>
      <HubSignInCard homeId={existingHome?.id ?? newHomeId} url={url} onComplete={addHome} />
    </>
  );
}

export default function AddHomeScreen() {
  return (
    <EditorScreen title="Add a home">
      <AddHomeSteps />
      <Hint
        icon="shield-checkmark"
        text="Mantel only reads your home. Your sign-in stays on this device, so the TV asks for its own."
      />
    </EditorScreen>
  );
}
