import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { formatAge } from '@mantel/common/board/formatting';
import { useMinuteClock } from '@mantel/common/hooks/useMinuteClock';
import { useSession, useSetting } from '@/hooks/useSession';
import type { TvStatus } from '@/sync/settingsStore';
import { IconButton } from '../ui/AppButton';
import { ConfirmDialog } from '../ui/AppDialog';
import { ListCard } from '../ui/Card';
import { Row } from '../ui/Row';

function TvRow({ installationId, name, hasLatestSetup, acknowledgedAtMs }: TvStatus) {
  const { sync } = useSession();
  const nowMs = useMinuteClock();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useMutation({ mutationFn: () => sync.removeTv(installationId) });
  const status = hasLatestSetup
    ? 'Has your latest setup'
    : `Waiting · last updated ${formatAge(nowMs - acknowledgedAtMs)}`;

  return (
    <>
      <Row
        icon="tv"
        title={name}
        subtitle={removal.isError ? 'Not removed. Check your connection' : status}
        isSubtitleError={removal.isError}
        trailing={
          <IconButton
            icon="trash-outline"
            label={`Remove ${name}`}
            isDisabled={removal.isPending}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Remove ${name}?`}
          text="This only takes it off the list. A TV that is still signed in comes back with its next update."
          confirmLabel="Remove TV"
          onConfirm={removal.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function TvList() {
  const tvStatuses = useSetting('tvStatuses');
  return (
    <ListCard>
      {!tvStatuses && (
        <Row icon="tv" title="Checking your TVs…" subtitle="This needs a connection" />
      )}
      {tvStatuses?.length === 0 && (
        <Row
          icon="tv"
          title="No TV yet"
          subtitle="Open Mantel on your TV and sign in to this account"
        />
      )}
      {tvStatuses?.map((tvStatus) => (
        <TvRow key={tvStatus.installationId} {...tvStatus} />
      ))}
    </ListCard>
  );
}
