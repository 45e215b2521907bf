import { NOT_SIGNED_IN_STATUS, OFFLINE_STATUS } from '@mantel/common/account/credentials';
import { formatAge } from '@mantel/common/board/formatting';
import type { IconName } from '@mantel/common/components/Icon';
import { useMinuteClock } from '@mantel/common/hooks/useMinuteClock';
import type { CloudStatus, TvStatus } from '@/sync/settingsStore';
import { useSetting } from './useSession';

interface SyncSummary {
  title: string;
  detail: string;
  icon: IconName;
  tone: 'success' | 'primary' | 'secondaryText' | 'error';
}

const UNSYNCED_SUMMARIES: Record<Exclude<CloudStatus, 'synced'>, SyncSummary> = {
  syncing: {
    title: 'Syncing…',
    detail: 'Your board is being updated',
    icon: 'sync-circle',
    tone: 'primary',
  },
  offline: {
    title: OFFLINE_STATUS,
    detail: 'Changes are saved on this device',
    icon: 'cloud-offline',
    tone: 'secondaryText',
  },
  refused: {
    title: NOT_SIGNED_IN_STATUS,
    detail: 'Sign out, then sign in again',
    icon: 'alert-circle',
    tone: 'error',
  },
};

const FIRST_RUN_SUMMARY: SyncSummary = {
  title: 'Ready to set up',
  detail: 'Choose a calendar to start your board',
  icon: 'sparkles',
  tone: 'primary',
};

function describeTvs(tvStatuses: TvStatus[] | null): string {
  if (!tvStatuses) return 'Checking your TVs…';
  const [firstTv] = tvStatuses;
  if (!firstTv) return 'Sign in on your TV to see the board';
  const waitingTv = tvStatuses.find(({ hasLatestSetup }) => !hasLatestSetup);
  if (waitingTv) return `Waiting for ${waitingTv.name}`;
  return `${tvStatuses.length > 1 ? 'Every TV' : firstTv.name} has your latest setup`;
}

export function useSyncSummary(): SyncSummary {
  const cloudStatus = useSetting('cloudStatus');
  const lastPublishedAtMs = useSetting('lastPublishedAtMs');
  const tvStatuses = useSetting('tvStatuses');
  const nowMs = useMinuteClock();

  if (cloudStatus !== 'synced') return UNSYNCED_SUMMARIES[cloudStatus];
  if (lastPublishedAtMs === null) return FIRST_RUN_SUMMARY;
  return {
    title: `Synced ${formatAge(nowMs - lastPublishedAtMs)}`,
    detail: describeTvs(tvStatuses),
    icon: 'checkmark-circle',
    tone: 'success',
  };
}
