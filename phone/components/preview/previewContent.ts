import { mergeEvents } from '@mantel/common/board/events';
import { FORECAST_DAY_COUNT, FORECAST_HOUR_COUNT } from '@mantel/common/board/forecast';
import { formatDate, formatHour } from '@mantel/common/board/formatting';
import type { LocaleSettings } from '@mantel/common/board/locale';
import type { Schedule } from '@mantel/common/board/schedule';
import { DEFAULT_CALENDAR_COLOR } from '@mantel/common/board/snapshot';
import { addCalendarDays, getZonedDate } from '@mantel/common/board/zonedTime';
import type { WeatherContent } from '@mantel/common/components/boardContent';
import { HOUR_MS } from '@mantel/common/constants/time';

const SAMPLE_TITLES = [
  'Your events appear here',
  'Each in its calendar’s colour',
  'For up to 14 days',
];
const BLANK_TEMPERATURE = '–°';

/** Sample text for the agenda, until the user has chosen a calendar. */
export function createSampleSchedule(today: string, daysToShow: number): Schedule {
  const events = SAMPLE_TITLES.map((title, dayIndex) => ({
    id: title,
    title,
    allDay: true,
    start: addCalendarDays(today, dayIndex),
    end: addCalendarDays(today, dayIndex + 1),
    calendarColor: DEFAULT_CALENDAR_COLOR,
  }));
  return {
    events: mergeEvents(events),
    reminders: [],
    rangeEnd: addCalendarDays(today, daysToShow),
  };
}

/** The Weather panel at its real size, without values: only the TV fetches a forecast. */
export function createBlankWeather(nowMs: number, locale: LocaleSettings): WeatherContent {
  const today = getZonedDate(nowMs, locale.timeZone);
  const blank = { symbol: 'unknown', temperature: BLANK_TEMPERATURE } as const;
  const hours = Array.from({ length: FORECAST_HOUR_COUNT }, (_, index) => {
    const hourMs = (Math.floor(nowMs / HOUR_MS) + index + 1) * HOUR_MS;
    return { ...blank, time: String(hourMs), label: formatHour(hourMs, locale), precipitation: '' };
  });
  const days = Array.from({ length: FORECAST_DAY_COUNT }, (_, index) => {
    const date = addCalendarDays(today, index);
    return {
      ...blank,
      date,
      label: formatDate(date, 'shortWeekday', locale),
      high: BLANK_TEMPERATURE,
      low: '',
    };
  });
  return {
    forecast: { current: { ...blank, condition: 'Weather' }, hours, days },
    caption: 'The forecast appears on your TV',
    attribution: '',
  };
}
