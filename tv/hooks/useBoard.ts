import { useMemo } from 'react';
import { useStore } from 'zustand';
import { DEFAULT_CONFIG } from '@mantel/common/board/config';
import { buildSchedule } from '@mantel/common/board/schedule';
import { useLocale } from '@mantel/common/hooks/useLocale';
import { useMinuteClock } from '@mantel/common/hooks/useMinuteClock';
import { useSession } from './useSession';

/** Returns the received board, with the time and the locale that it is drawn for. */
export function useBoard() {
  const board = useStore(useSession().boardStore);
  const { snapshot, offlineSinceMs } = board;
  const config = board.config ?? DEFAULT_CONFIG;
  const locale = useLocale();
  const schedule = useMemo(() => buildSchedule(config, snapshot), [config, snapshot]);
  return { config, snapshot, schedule, offlineSinceMs, locale, nowMs: useMinuteClock() };
}
