import { useHubSignIn, type HubSignInOptions } from '@mantel/common/hooks/useHubSignIn';
import { useSession } from '@/hooks/useSession';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ErrorText, PasswordField, TextField } from '../ui/TextField';

export function HubSignInCard(options: HubSignInOptions) {
  const { needsCode, credentialsControl, codeControl, submitForm, isSubmitting, errorMessage } =
    useHubSignIn(useSession().home.hubAuthenticator, options);

  return (
    <Card>
      <AppText tone="secondaryText">
        {needsCode
          ? 'Enter the code from your authenticator app.'
          : 'Use your Home Assistant username and password.'}
      </AppText>
      {needsCode ? (
        <TextField
          control={codeControl}
          name="code"
          label="Two-factor code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={submitForm}
        />
      ) : (
        <>
          <TextField
            control={credentialsControl}
            name="username"
            label="Username"
            autoComplete="username"
          />
          <PasswordField
            control={credentialsControl}
            name="password"
            onSubmitEditing={submitForm}
          />
        </>
      )}
      <ErrorText message={errorMessage} />
      <AppButton label="Sign in" isBusy={isSubmitting} onPress={submitForm} />
    </Card>
  );
}
