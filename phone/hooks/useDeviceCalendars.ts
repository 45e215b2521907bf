import { useQuery } from '@tanstack/react-query';
import type { EntityType } from '@/services/calendarSource';
import { usePermission } from './usePermission';
import { useServices } from './useServices';

export function useDeviceCalendars(entityType: EntityType) {
  const { calendarSource } = useServices();
  const { status } = usePermission(entityType);
  return useQuery({
    queryKey: ['calendars', entityType],
    queryFn: () => calendarSource.listCalendars(entityType),
    enabled: status === 'granted',
  });
}
