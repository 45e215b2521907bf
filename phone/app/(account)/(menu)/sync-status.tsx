import { useMutation } from '@tanstack/react-query';
import { SourceNotices } from '@/components/setup/SourceNotices';
import { SyncRow } from '@/components/setup/SyncRow';
import { TvList } from '@/components/setup/TvList';
import { AppButton } from '@/components/ui/AppButton';
import { ListCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useSession } from '@/hooks/useSession';

export default function SyncStatusScreen() {
  const { sync } = useSession();
  const { mutate: syncNow, isPending } = useMutation({ mutationFn: sync.syncNow });
  return (
    <Screen title="Sync status" button="menu">
      <ListCard>
        <SyncRow />
      </ListCard>
      <AppButton label="Sync now" isBusy={isPending} onPress={syncNow} />
      <SourceNotices />
      <Section title="Your TVs">
        <TvList />
      </Section>
      <Section title="When the board updates">
        <ListCard>
          <Row
            icon="flash"
            title="While Mantel is open"
            subtitle="Changes made here arrive in a few seconds, and calendar changes within half a minute."
          />
          <Row
            icon="time"
            title="While Mantel is closed"
            subtitle="Your phone decides: every 30 minutes at best, and on an iPhone often only overnight. Swiping Mantel away stops this until you open it again."
          />
          <Row
            icon="calendar"
            title="If your phone is away"
            subtitle="The TV already has an extra week of events, so the board keeps going."
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
