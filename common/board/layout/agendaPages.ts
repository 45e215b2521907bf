import {
  AGENDA_DAY_LABEL_HEIGHT,
  AGENDA_DAY_PADDING,
  AGENDA_FOOTER_HEIGHT,
  AGENDA_ROW_HEIGHT,
} from '../../constants/boardMetrics';
import type { AgendaDay } from '../agenda';

const MAX_ROW_STRETCH = 1.45;

export interface AgendaSplit {
  visibleDays: AgendaDay[];
  /** A day that is cut is in both lists, each time with part of its rows. */
  hiddenDays: AgendaDay[];
}

export function getDayHeight(rowCount: number): number {
  return Math.max(rowCount * AGENDA_ROW_HEIGHT, AGENDA_DAY_LABEL_HEIGHT) + 2 * AGENDA_DAY_PADDING;
}

function splitAgenda(days: AgendaDay[], height: number): AgendaSplit {
  let freeHeight = height;
  for (const [index, day] of days.entries()) {
    if (freeHeight < getDayHeight(1)) {
      return { visibleDays: days.slice(0, index), hiddenDays: days.slice(index) };
    }
    const rowCount = Math.floor((freeHeight - 2 * AGENDA_DAY_PADDING) / AGENDA_ROW_HEIGHT);
    if (rowCount < day.rows.length) {
      return {
        visibleDays: [...days.slice(0, index), { ...day, rows: day.rows.slice(0, rowCount) }],
        hiddenDays: [{ ...day, rows: day.rows.slice(rowCount) }, ...days.slice(index + 1)],
      };
    }
    freeHeight -= getDayHeight(day.rows.length);
  }
  return { visibleDays: days, hiddenDays: [] };
}

/** Returns the whole rows that fit in `height`, with space for a footer if any are hidden. */
export function fitAgenda(days: AgendaDay[], height: number): AgendaSplit {
  const split = splitAgenda(days, height);
  return split.hiddenDays.length === 0 ? split : splitAgenda(days, height - AGENDA_FOOTER_HEIGHT);
}

/** Distributes every row of `days` over columns of `height`, which must fit at least one row. */
export function splitAgendaIntoColumns(days: AgendaDay[], height: number): AgendaDay[][] {
  if (days.length === 0) return [];
  const { visibleDays, hiddenDays } = splitAgenda(days, height);
  return [visibleDays, ...splitAgendaIntoColumns(hiddenDays, height)];
}

/** Returns the factor by which the rows of `days` spread out to use the spare part of `height`. */
export function getRowStretch(days: AgendaDay[], height: number): number {
  const daysHeight = days.reduce((sum, { rows }) => sum + getDayHeight(rows.length), 0);
  return Math.max(1, Math.min(MAX_ROW_STRETCH, (height - AGENDA_FOOTER_HEIGHT) / daysHeight));
}
