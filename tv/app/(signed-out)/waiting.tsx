import { router } from 'expo-router';
import { TvButton } from '@/components/controls/TvButton';
import { SetupSteps } from '@/components/SetupSteps';
import { SIGN_IN_PROMPT, WaitingScreen } from '@/components/WaitingScreen';

export default function SignedOutScreen() {
  return (
    <WaitingScreen subtitle={SIGN_IN_PROMPT}>
      <SetupSteps />
      <TvButton label="Open TV Settings" isPreferred onPress={() => router.navigate('/sign-in')} />
    </WaitingScreen>
  );
}
