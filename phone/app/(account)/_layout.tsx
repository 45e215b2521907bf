import { Stack } from 'expo-router';
import { useStore } from 'zustand';
import { SessionProvider } from '@/components/SessionProvider';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';

function AccountStack() {
  const { hasCompletedWelcome } = useStore(useSession().preferences);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={hasCompletedWelcome}>
        <Stack.Screen name="(menu)" />
      </Stack.Protected>
      <Stack.Protected guard={!hasCompletedWelcome}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}

export default function AccountLayout() {
  const { session } = useStore(useServices().accountStore);
  if (!session) return null;
  return (
    <SessionProvider key={session.account.uid} session={session}>
      <AccountStack />
    </SessionProvider>
  );
}
