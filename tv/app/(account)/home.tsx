import { AccessoryTile } from '@/components/board/AccessoryTile';
import { DeviceListScreen } from '@/components/lists/DeviceListScreen';
import { useBoard } from '@/hooks/useBoard';

export default function HomeScreen() {
  const { accessoryIds } = useBoard().config;
  return (
    <DeviceListScreen
      title="Home"
      selectedIds={accessoryIds}
      columnCount={4}
      rowCount={7}
      Tile={AccessoryTile}
    />
  );
}
