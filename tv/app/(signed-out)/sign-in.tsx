import { useSignInForm } from '@mantel/common/hooks/useSignInForm';
import { ErrorText } from '@/components/controls/ErrorText';
import { TvButton } from '@/components/controls/TvButton';
import { TvTextField } from '@/components/controls/TvTextField';
import { FormLayout } from '@/components/settings/FormLayout';
import { TvScreen } from '@/components/TvScreen';
import { useServices } from '@/hooks/useServices';

export default function SignInScreen() {
  const { control, submitForm, isSubmitting, errorMessage } = useSignInForm(useServices().firebase);
  return (
    <TvScreen title="TV Settings">
      <FormLayout
        icon="person-circle-outline"
        heading="Your cloud account"
        explanation="Use the same account as on your phone. To create one or reset its password, open Mantel on your phone."
      >
        <TvTextField
          control={control}
          name="email"
          label="Email"
          inputMode="email"
          autoComplete="email"
          isPreferred
        />
        <TvTextField
          control={control}
          name="password"
          label="Password"
          autoComplete="current-password"
          secureTextEntry
        />
        <ErrorText message={errorMessage} />
        <TvButton label={isSubmitting ? 'Signing in…' : 'Sign in'} onPress={submitForm} />
      </FormLayout>
    </TvScreen>
  );
}
