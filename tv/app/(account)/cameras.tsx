import { CameraTile } from '@/components/camera/CameraTile';
import { DeviceListScreen } from '@/components/lists/DeviceListScreen';
import { useBoard } from '@/hooks/useBoard';

export default function CamerasScreen() {
  const { cameraIds } = useBoard().config;
  return (
    <DeviceListScreen
      title="Cameras"
      selectedIds={cameraIds}
      columnCount={3}
      rowCount={2}
      Tile={CameraTile}
    />
  );
}
