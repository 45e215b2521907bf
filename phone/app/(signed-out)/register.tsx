import { router } from 'expo-router';
import { describeAccountError, registrationSchema } from '@mantel/common/account/credentials';
import { createAccount } from '@mantel/common/firebase/authService';
import { useSubmitForm } from '@mantel/common/hooks/useSubmitForm';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { CredentialFields } from '@/components/auth/CredentialFields';
import { AppButton } from '@/components/ui/AppButton';
import { ErrorText } from '@/components/ui/TextField';
import { useServices } from '@/hooks/useServices';

export default function RegistrationScreen() {
  const { firebase } = useServices();
  const { control, submitForm, isSubmitting, errorMessage } = useSubmitForm({
    schema: registrationSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (credentials) => createAccount(firebase, credentials),
    describeError: describeAccountError,
  });

  return (
    <AuthScreen
      subtitle="One account joins your phone and your TV."
      alternative={{ label: 'Back to sign in', onPress: router.back }}
    >
      <CredentialFields control={control} isNewAccount onSubmit={submitForm} />
      <ErrorText message={errorMessage} />
      <AppButton label="Create account" isBusy={isSubmitting} onPress={submitForm} />
    </AuthScreen>
  );
}
