import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { Home } from '@mantel/common/board/config';
import { useHubSignIn } from '@mantel/common/hooks/useHubSignIn';
import { ErrorText } from '@/components/controls/ErrorText';
import { TvButton } from '@/components/controls/TvButton';
import { TvTextField } from '@/components/controls/TvTextField';
import { FormLayout } from '@/components/settings/FormLayout';
import { TvScreen } from '@/components/TvScreen';
import { useBoard } from '@/hooks/useBoard';
import { useSession } from '@/hooks/useSession';

function HubSignInForm({ id, url }: Home) {
  const { needsCode, credentialsControl, codeControl, submitForm, isSubmitting, errorMessage } =
    useHubSignIn(useSession().home.hubAuthenticator, {
      homeId: id,
      url,
      onComplete: () => router.back(),
    });

  return (
    <FormLayout
      icon="home-outline"
      heading={
        needsCode ? 'Enter the code from your authenticator app' : 'Your Home Assistant account'
      }
      explanation={`This TV talks directly to ${url} on your own network. Your password goes only there and is not kept.`}
    >
      {needsCode ? (
        <TvTextField
          control={codeControl}
          name="code"
          label="Two-factor code"
          inputMode="numeric"
          isPreferred
        />
      ) : (
        <>
          <TvTextField control={credentialsControl} name="username" label="Username" isPreferred />
          <TvTextField
            control={credentialsControl}
            name="password"
            label="Password"
            secureTextEntry
          />
        </>
      )}
      <ErrorText message={errorMessage} />
      <TvButton label={isSubmitting ? 'Signing in…' : 'Sign in'} onPress={submitForm} />
    </FormLayout>
  );
}

export default function HubSignInScreen() {
  const { homeId } = useLocalSearchParams<{ homeId: string }>();
  const home = useBoard().config.homes.find(({ id }) => id === homeId);
  if (!home) return <Redirect href="/settings" />;
  return (
    <TvScreen title={`Sign in to ${home.name}`}>
      <HubSignInForm {...home} />
    </TvScreen>
  );
}
