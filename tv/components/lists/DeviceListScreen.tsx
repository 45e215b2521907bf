import type { ComponentType } from 'react';
import type { DeviceTileProps } from '@mantel/common/components/boardSlots';
import { useTileContent } from '@/hooks/useTileContent';
import { TvScreen } from '../TvScreen';
import { PagedGrid } from './PagedGrid';

interface DeviceListScreenProps {
  title: string;
  selectedIds: string[];
  columnCount: number;
  rowCount: number;
  Tile: ComponentType<DeviceTileProps>;
}

export function DeviceListScreen({
  title,
  selectedIds,
  Tile,
  ...gridProps
}: DeviceListScreenProps) {
  const content = useTileContent(selectedIds);
  const deviceIds = 'text' in content ? [] : content.overflowOrder;
  return (
    <TvScreen
      title={title}
      subtitle={'text' in content ? content.text : `${deviceIds.length} selected`}
    >
      <PagedGrid
        {...gridProps}
        items={deviceIds}
        getKey={(deviceId) => deviceId}
        renderTile={(deviceId, height) => <Tile deviceId={deviceId} height={height} />}
      />
    </TvScreen>
  );
}
