import { router } from 'expo-router';
import { useEffect } from 'react';
import { isNightTime } from '@mantel/common/board/nightMode';
import { MINUTE_MS } from '@mantel/common/constants/time';
import { useBoard } from '@/hooks/useBoard';
import { useRemoteIdle } from '@/hooks/useRemoteIdle';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { DayBoard } from './DayBoard';
import { NightBoard } from './NightBoard';

const NIGHT_WAKE_DURATION_MS = MINUTE_MS;
/** Live video, and any other screen left open over the board, closes after this idle time. */
const COVERING_SCREEN_TIMEOUT_MS = 5 * MINUTE_MS;

export function Board() {
  const { config, nowMs, locale } = useBoard();
  const hasWakeExpired = useRemoteIdle(NIGHT_WAKE_DURATION_MS, { startsIdle: true });
  const hasCoveringScreenExpired = useRemoteIdle(COVERING_SCREEN_TIMEOUT_MS);
  useScreenAwake();

  useEffect(() => {
    if (hasCoveringScreenExpired && router.canDismiss()) router.dismissAll();
  }, [hasCoveringScreenExpired]);

  const isNight = hasWakeExpired && isNightTime(config.nightMode, nowMs, locale.timeZone);
  return isNight ? <NightBoard /> : <DayBoard />;
}
