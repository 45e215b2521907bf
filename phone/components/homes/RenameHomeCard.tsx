import { router } from 'expo-router';
import { nameFormSchema } from '@mantel/common/account/nameSchema';
import type { Home } from '@mantel/common/board/config';
import { useSubmitForm } from '@mantel/common/hooks/useSubmitForm';
import { useConfig, useSession } from '@/hooks/useSession';
import { AppButton } from '../ui/AppButton';
import { Card } from '../ui/Card';
import { TextField } from '../ui/TextField';

export function RenameHomeCard({ home }: { home: Home }) {
  const { sync } = useSession();
  const { homes } = useConfig();
  const { control, submitForm } = useSubmitForm({
    schema: nameFormSchema,
    defaultValues: { name: home.name },
    onSubmit({ name }) {
      sync.editConfig({
        homes: homes.map((other) => (other.id === home.id ? { ...other, name } : other)),
      });
      router.back();
    },
  });

  return (
    <Card>
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <AppButton label="Save name" onPress={submitForm} />
    </Card>
  );
}
