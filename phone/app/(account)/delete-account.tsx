import {
  describeAccountError,
  passwordConfirmationSchema,
} from '@mantel/common/account/credentials';
import { deleteAccount } from '@mantel/common/firebase/authService';
import { useSubmitForm } from '@mantel/common/hooks/useSubmitForm';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { ErrorText, PasswordField } from '@/components/ui/TextField';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';

export default function DeleteAccountScreen() {
  const { firebase } = useServices();
  const { account, database } = useSession();
  const { control, submitForm, isSubmitting, errorMessage } = useSubmitForm({
    schema: passwordConfirmationSchema,
    defaultValues: { password: '' },
    onSubmit: ({ password }) => deleteAccount(firebase, database, password),
    describeError: describeAccountError,
  });

  return (
    <Screen title="Delete account">
      <Card>
        <AppText variant="title">This can’t be undone</AppText>
        <AppText tone="secondaryText">
          {account.email} is deleted together with its board setup, published events and wallpaper
          photo. Enter your password to confirm.
        </AppText>
        <PasswordField control={control} name="password" enterKeyHint="done" />
        <ErrorText message={errorMessage} />
        <AppButton
          variant="destructive"
          label="Delete my account"
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      </Card>
      <Hint
        icon="shield-checkmark"
        text="Your calendars, reminders, photos and home are not changed."
      />
    </Screen>
  );
}
