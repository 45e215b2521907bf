import { router } from 'expo-router';
import { useState } from 'react';
import { useSession } from '@/hooks/useSession';
import { AppButton } from '../ui/AppButton';
import { ConfirmDialog } from '../ui/AppDialog';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function TakeoverCard({ sourceName }: { sourceName: string }) {
  const { sync } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);

  function claimSource(): void {
    sync.editSelection({});
    router.navigate('/calendars');
  }

  return (
    <Card>
      <AppText variant="label">Calendars come from {sourceName}</AppText>
      <AppText variant="caption" tone="secondaryText">
        One device supplies the events and reminders. If you have replaced it or reinstalled Mantel,
        choose them again here.
      </AppText>
      <AppButton label="Use this phone's calendars" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Switch to this phone?"
          text={`The events and reminders from ${sourceName} leave the board. The rest of your setup stays.`}
          confirmLabel="Switch and choose calendars"
          onConfirm={claimSource}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
