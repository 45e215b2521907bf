import { router } from 'expo-router';
import { useState } from 'react';
import { SignOutDialog } from '@/components/SignOutDialog';
import { ListCard } from '@/components/ui/Card';
import { LinkRow, Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/hooks/useSession';

export default function AccountScreen() {
  const { account } = useSession();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Screen title="Account" button="menu">
      <ListCard>
        <Row icon="person" title={account.email} subtitle="Use this account on your TV too" />
      </ListCard>
      <ListCard>
        <LinkRow
          icon="log-out"
          title="Sign out"
          subtitle="Your board stays on the TV"
          onPress={() => setIsSigningOut(true)}
        />
        <LinkRow
          icon="trash"
          title="Delete account"
          subtitle="Erases your board from the cloud"
          onPress={() => router.navigate('/delete-account')}
        />
      </ListCard>
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
