import { router } from 'expo-router';
import { nameFormSchema } from '@mantel/common/account/nameSchema';
import { useSubmitForm } from '@mantel/common/hooks/useSubmitForm';
import { TvButton } from '@/components/controls/TvButton';
import { TvTextField } from '@/components/controls/TvTextField';
import { FormLayout } from '@/components/settings/FormLayout';
import { TvScreen } from '@/components/TvScreen';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';

export default function RenameScreen() {
  const { deviceName } = useServices();
  const { preferences } = useSession();
  const { control, submitForm } = useSubmitForm({
    schema: nameFormSchema,
    defaultValues: { name: preferences.getState().tvName ?? deviceName },
    onSubmit({ name }) {
      preferences.setState({ tvName: name });
      router.back();
    },
  });

  return (
    <TvScreen title="Rename this TV">
      <FormLayout
        icon="tv-outline"
        heading="Tell your TVs apart"
        explanation="Your phone shows this name under Sync status, with whether the TV has your latest setup."
      >
        <TvTextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          isPreferred
        />
        <TvButton label="Save" onPress={submitForm} />
      </FormLayout>
    </TvScreen>
  );
}
