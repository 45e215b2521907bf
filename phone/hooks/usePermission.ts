import { useQuery } from '@tanstack/react-query';
import type { EntityType } from '@/services/calendarSource';
import { useServices } from './useServices';
import { useSession } from './useSession';

export const DENIED_TEXT = 'Not allowed — open Settings';

export type PermissionKind = EntityType | 'photos';

/** The query is refetched when the app returns to the foreground, as from the system's Settings. */
export function usePermission(kind: PermissionKind) {
  const { calendarSource, photoLibrary } = useServices();
  const { sync } = useSession();
  const { data: status, refetch } = useQuery({
    queryKey: ['permission', kind],
    queryFn: () =>
      kind === 'photos' ? photoLibrary.getPermission() : calendarSource.getPermission(kind),
  });

  async function requestPermission(): Promise<void> {
    await (kind === 'photos'
      ? photoLibrary.requestPermission()
      : calendarSource.requestPermission(kind));
    await Promise.all([refetch(), sync.publishChanges()]);
  }

  return { status, requestPermission };
}
