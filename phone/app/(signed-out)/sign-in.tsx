import { router } from 'expo-router';
import { useSignInForm } from '@mantel/common/hooks/useSignInForm';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { CredentialFields } from '@/components/auth/CredentialFields';
import { AppButton } from '@/components/ui/AppButton';
import { ErrorText } from '@/components/ui/TextField';
import { useServices } from '@/hooks/useServices';

export default function SignInScreen() {
  const { control, submitForm, isSubmitting, errorMessage } = useSignInForm(useServices().firebase);
  return (
    <AuthScreen
      subtitle="Your household’s day, on the TV."
      alternative={{ label: 'Create account', onPress: () => router.navigate('/register') }}
    >
      <CredentialFields control={control} onSubmit={submitForm} />
      <ErrorText message={errorMessage} />
      <AppButton label="Sign in" isBusy={isSubmitting} onPress={submitForm} />
      <AppButton
        variant="plain"
        label="Forgot password?"
        onPress={() => router.navigate('/reset-password')}
      />
    </AuthScreen>
  );
}
