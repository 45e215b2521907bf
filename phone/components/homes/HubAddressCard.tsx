import { z } from 'zod/v3';
import { describeHubError } from '@mantel/common/home/hubMessages';
import { useSubmitForm } from '@mantel/common/hooks/useSubmitForm';
import { useSession } from '@/hooks/useSession';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ErrorText, TextField } from '../ui/TextField';

const addressSchema = z.object({ address: z.string().trim().min(1, 'Enter your hub’s address') });

export function HubAddressCard({ onResolve }: { onResolve(url: string): void }) {
  const { hubAuthenticator } = useSession().home;
  const { control, submitForm, isSubmitting, errorMessage } = useSubmitForm({
    schema: addressSchema,
    defaultValues: { address: '' },
    onSubmit: async ({ address }) => onResolve(await hubAuthenticator.resolveHubUrl(address)),
    describeError: describeHubError,
  });

  return (
    <Card>
      <AppText tone="secondaryText">
        Enter the address that opens your Home Assistant in a browser.
      </AppText>
      <TextField
        control={control}
        name="address"
        label="Address"
        placeholder="homeassistant.local"
        inputMode="url"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <ErrorText message={errorMessage} />
      <AppButton label="Find my hub" isBusy={isSubmitting} onPress={submitForm} />
    </Card>
  );
}
