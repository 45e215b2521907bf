import { memo, useDeferredValue, useMemo } from 'react';
import type { BoardConfig } from '@mantel/common/board/config';
import { buildSchedule } from '@mantel/common/board/schedule';
import type { Snapshot } from '@mantel/common/board/snapshot';
import { getZonedDate } from '@mantel/common/board/zonedTime';
import type { BoardContent } from '@mantel/common/components/boardContent';
import { BoardView } from '@mantel/common/components/BoardView';
import { useLocale } from '@mantel/common/hooks/useLocale';
import { useMinuteClock } from '@mantel/common/hooks/useMinuteClock';
import { useConfig, useSetting } from '@/hooks/useSession';
import { createBlankWeather, createSampleSchedule } from './previewContent';
import { PreviewFrame } from './PreviewFrame';
import { PREVIEW_SLOTS } from './previewSlots';

interface PreviewBoardProps {
  config: BoardConfig;
  snapshot: Snapshot | null;
}

const PreviewBoard = memo(function PreviewBoard({ config, snapshot }: PreviewBoardProps) {
  const locale = useLocale();
  const nowMs = useMinuteClock();
  const schedule = useMemo(() => buildSchedule(config, snapshot), [config, snapshot]);
  const content: BoardContent = {
    nowMs,
    locale,
    config,
    schedule,
    weather: createBlankWeather(nowMs, locale),
    cameras: { deviceIds: config.cameraIds, overflowOrder: config.cameraIds },
    home: { deviceIds: config.accessoryIds, overflowOrder: config.accessoryIds },
    alert: null,
    notices: [],
    offlineSinceMs: null,
  };
  if (!config.sourceDevice) {
    content.config = { ...config, calendarIds: ['sample'] };
    content.schedule = createSampleSchedule(
      getZonedDate(nowMs, locale.timeZone),
      config.daysToShow,
    );
  }
  return <BoardView content={content} slots={PREVIEW_SLOTS} />;
});

export function BoardPreview({ isRounded }: { isRounded?: boolean }) {
  // Deferred, so that a control responds before the board is redrawn.
  const config = useDeferredValue(useConfig());
  const snapshot = useDeferredValue(useSetting('snapshot'));
  return (
    <PreviewFrame label="Preview of your board" isRounded={isRounded}>
      <PreviewBoard config={config} snapshot={snapshot} />
    </PreviewFrame>
  );
}
