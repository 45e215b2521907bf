import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { listNotices } from '@mantel/common/board/notices';
import type { BoardSlots } from '@mantel/common/components/boardSlots';
import { BoardView } from '@mantel/common/components/BoardView';
import { useAlert } from '@/hooks/useAlert';
import { useBoard } from '@/hooks/useBoard';
import { useServices } from '@/hooks/useServices';
import { useTileContent } from '@/hooks/useTileContent';
import { useWeather } from '@/hooks/useWeather';
import { CameraTile } from '../camera/CameraTile';
import { FocusRegion } from '../controls/FocusRegion';
import { AccessoryTile } from './AccessoryTile';
import { BoardLink } from './BoardLink';

const SLOTS: BoardSlots = { Link: BoardLink, FocusRegion, CameraTile, AccessoryTile };

/** Only Android TV sends `menu`; on Apple TV that button is Back and leaves the app. */
const STATUS_SHORTCUT_KEYS = ['menu', 'playPause'];

function handleShortcutKey(key: string): void {
  if (STATUS_SHORTCUT_KEYS.includes(key)) router.navigate('/status');
}

export function DayBoard() {
  const { subscribeToKeys } = useServices().remoteControl;
  const { snapshot, ...board } = useBoard();
  const { config, nowMs, locale } = board;
  const content = {
    ...board,
    weather: useWeather(nowMs, locale),
    cameras: useTileContent(config.cameraIds),
    home: useTileContent(config.accessoryIds),
    alert: useAlert(config.accessoryIds),
    notices: listNotices(config, snapshot, nowMs),
  };
  useFocusEffect(useCallback(() => subscribeToKeys(handleShortcutKey), [subscribeToKeys]));

  return <BoardView content={content} slots={SLOTS} />;
}
