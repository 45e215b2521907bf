import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useDeviceCalendars } from '@/hooks/useDeviceCalendars';
import { DENIED_TEXT, usePermission } from '@/hooks/usePermission';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSession';
import type { DeviceCalendar, EntityType } from '@/services/calendarSource';
import { LoadingCard, StateCard } from '../ui/StateCard';
import { ENTITY_TEXTS } from './entityTexts';
import { TakeoverCard } from './TakeoverCard';

interface CalendarGateProps {
  entityType: EntityType;
  children(calendars: DeviceCalendar[]): ReactNode;
}

/** Renders `children` with the device's calendars, or the reason why there are none to choose. */
export function CalendarGate({ entityType, children }: CalendarGateProps) {
  const { openSystemSettings } = useServices();
  const otherSourceName = useSetting('otherSourceName');
  const { status, requestPermission } = usePermission(entityType);
  const { data: calendars, isError, refetch } = useDeviceCalendars(entityType);
  const { icon, pluralName, emptyTitle, emptyText } = ENTITY_TEXTS[entityType];

  if (status === 'unsupported') {
    return (
      <StateCard
        icon={icon}
        title="Android has no system reminders"
        text="Reminder lists can only come from an iPhone or iPad. You can give their space to the other panels."
        action={{ label: 'Open Panels', onPress: () => router.navigate('/panels') }}
      />
    );
  }
  if (otherSourceName !== null) return <TakeoverCard sourceName={otherSourceName} />;
  if (status === 'undetermined') {
    return (
      <StateCard
        icon={icon}
        title={`Allow access to ${pluralName}`}
        text="Only what you tick here is shared with your TV."
        action={{ label: 'Allow', onPress: requestPermission }}
      />
    );
  }
  if (status === 'denied') {
    return (
      <StateCard
        icon="lock-closed"
        title={DENIED_TEXT}
        text={`Give Mantel full access to your ${pluralName}. Until then, the board keeps what it already has.`}
        action={{ label: 'Open Settings', onPress: openSystemSettings }}
      />
    );
  }
  if (isError) {
    return (
      <StateCard
        icon="alert-circle"
        title={`Your ${pluralName} could not be read`}
        text="Your choices are safe, and the board keeps what it already has."
        action={{ label: 'Try again', onPress: refetch }}
      />
    );
  }
  if (!calendars) return <LoadingCard text={`Loading your ${pluralName}…`} />;
  if (calendars.length === 0) {
    return (
      <StateCard
        icon={icon}
        title={emptyTitle}
        text={emptyText}
        action={{ label: 'Check again', onPress: refetch }}
      />
    );
  }
  return children(calendars);
}
