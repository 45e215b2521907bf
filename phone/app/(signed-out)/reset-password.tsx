import { router } from 'expo-router';
import { useState } from 'react';
import { describeAccountError, passwordResetSchema } from '@mantel/common/account/credentials';
import { requestPasswordReset } from '@mantel/common/firebase/authService';
import { useSubmitForm } from '@mantel/common/hooks/useSubmitForm';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { EMAIL_FIELD_PROPS } from '@/components/auth/CredentialFields';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { ErrorText, TextField } from '@/components/ui/TextField';
import { useServices } from '@/hooks/useServices';

export default function PasswordResetScreen() {
  const { firebase } = useServices();
  const [recipient, setRecipient] = useState<string>();
  const { control, submitForm, isSubmitting, errorMessage } = useSubmitForm({
    schema: passwordResetSchema,
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      await requestPasswordReset(firebase, email);
      setRecipient(email);
    },
    describeError: describeAccountError,
  });

  return (
    <AuthScreen
      subtitle="Get a link to choose a new password."
      alternative={{ label: 'Back to sign in', onPress: router.back }}
    >
      <TextField
        control={control}
        {...EMAIL_FIELD_PROPS}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <ErrorText message={errorMessage} />
      {recipient && (
        <AppText role="alert" aria-live="polite">
          If {recipient} has an account, a link is on its way. Check your inbox.
        </AppText>
      )}
      <AppButton
        label={recipient ? 'Send again' : 'Send reset link'}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </AuthScreen>
  );
}
