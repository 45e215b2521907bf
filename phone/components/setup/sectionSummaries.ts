import type { BoardConfig } from '@mantel/common/board/config';
import { formatCount, formatMinuteOfDay } from '@mantel/common/board/formatting';
import type { LocaleSettings } from '@mantel/common/board/locale';
import { parseTimeOfDay } from '@mantel/common/board/nightMode';
import { PANELS } from '@mantel/common/constants/panels';

const NOTHING_SELECTED = 'Nothing selected';

export function summarizeCalendars({ calendarIds, daysToShow }: BoardConfig): string {
  if (calendarIds.length === 0) return NOTHING_SELECTED;
  return `${formatCount(calendarIds.length, 'calendar')} · ${formatCount(daysToShow, 'day')}`;
}

export function summarizeReminders({ reminderListIds }: BoardConfig, listTitles: string[]): string {
  if (reminderListIds.length === 0) return NOTHING_SELECTED;
  return listTitles.join(', ') || formatCount(reminderListIds.length, 'list');
}

export function summarizePanels({ panels, rightColumnOrder }: BoardConfig): string {
  const titles = rightColumnOrder.filter((key) => panels[key]).map((key) => PANELS[key].title);
  if (titles.length === 0) return panels.agenda ? 'Agenda only' : 'Clock only';
  return panels.agenda ? titles.join(', ') : `No agenda · ${titles.join(', ')}`;
}

export function summarizeWallpaper({ wallpaper: { kind, dim, blurPx } }: BoardConfig): string {
  const dimText = `Dim ${Math.round(dim * 100)} %`;
  return kind === 'photo' ? `Photo · ${dimText} · Blur ${blurPx} px` : `Gradient · ${dimText}`;
}

export function summarizeDevices({ cameraIds, accessoryIds }: BoardConfig): string {
  if (cameraIds.length + accessoryIds.length === 0) return NOTHING_SELECTED;
  return `${formatCount(cameraIds.length, 'camera')} · ${formatCount(accessoryIds.length, 'accessory', 'accessories')}`;
}

export function summarizeNightMode({ nightMode }: BoardConfig, locale: LocaleSettings): string {
  if (!nightMode.enabled) return 'Off';
  return [nightMode.startTime, nightMode.endTime]
    .map((time) => formatMinuteOfDay(parseTimeOfDay(time), locale.clockFormat))
    .join(' to ');
}

export function summarizeFormats({ clockFormat, temperatureUnit }: BoardConfig): string {
  const overrides = [
    { auto: '', '12h': '12-hour clock', '24h': '24-hour clock' }[clockFormat],
    { auto: '', celsius: 'Celsius', fahrenheit: 'Fahrenheit' }[temperatureUnit],
  ];
  return overrides.filter(Boolean).join(' · ') || 'Automatic';
}
