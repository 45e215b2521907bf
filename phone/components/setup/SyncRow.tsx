import { Icon } from '@mantel/common/components/Icon';
import { useColors } from '@/hooks/useColors';
import { useSyncSummary } from '@/hooks/useSyncSummary';
import { LinkRow, Row } from '../ui/Row';

export function SyncRow({ onPress }: { onPress?(): void }) {
  const colors = useColors();
  const { title, detail, icon, tone } = useSyncSummary();
  const RowComponent = onPress ? LinkRow : Row;
  return (
    <RowComponent
      title={title}
      subtitle={detail}
      leading={<Icon name={icon} size={28} color={colors[tone]} />}
      onPress={onPress}
    />
  );
}
