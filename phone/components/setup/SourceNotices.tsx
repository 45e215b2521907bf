import { router } from 'expo-router';
import { Icon } from '@mantel/common/components/Icon';
import { useColors } from '@/hooks/useColors';
import { useSetting } from '@/hooks/useSession';
import { ENTITY_TEXTS } from '../calendars/entityTexts';
import { TakeoverCard } from '../calendars/TakeoverCard';
import { ListCard } from '../ui/Card';
import { LinkRow } from '../ui/Row';

/** Says why this device is not updating the board's events or reminders, if it is not. */
export function SourceNotices() {
  const colors = useColors();
  const readFailures = useSetting('readFailures');
  const otherSourceName = useSetting('otherSourceName');
  const failedTypes = (['event', 'reminder'] as const).filter((type) => readFailures[type]);

  if (otherSourceName !== null) return <TakeoverCard sourceName={otherSourceName} />;
  if (failedTypes.length === 0) return null;
  return (
    <ListCard>
      {failedTypes.map((type) => (
        <LinkRow
          key={type}
          leading={<Icon name="alert-circle" size={28} color={colors.error} />}
          title={`Mantel can’t read your ${ENTITY_TEXTS[type].pluralName}`}
          subtitle="The board keeps what it already has"
          onPress={() => router.navigate(ENTITY_TEXTS[type].route)}
        />
      ))}
    </ListCard>
  );
}
