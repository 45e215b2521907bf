import * as fc from 'fast-check';
import { AGENDA_FOOTER_HEIGHT } from '../../../constants/boardMetrics';
import type { AgendaDay } from '../../agenda';
import { fitAgenda, getDayHeight, splitAgendaIntoColumns } from '../agendaPages';

const heightArbitrary = fc.integer({ min: 200, max: 900 });
const daysArbitrary = fc.array(fc.nat(20), { minLength: 1, maxLength: 14 }).map((rowCounts) =>
  rowCounts.map((rowCount, dayIndex): AgendaDay => ({
    date: String(dayIndex),
    name: '',
    dateLabel: '',
    isSynced: true,
    rows: Array.from({ length: rowCount }, (_, index) => ({
      id: `${dayIndex}/${index}`,
      title: '',
      colors: [],
      timeLabel: '',
      detail: '',
    })),
  })),
);

function listRowIds(days: AgendaDay[]): string[] {
  return days.flatMap(({ rows }) => rows.map(({ id }) => id));
}

function getTotalHeight(days: AgendaDay[]): number {
  return days.reduce((sum, { rows }) => sum + getDayHeight(rows.length), 0);
}

it('either shows or hides each row, in order', () => {
  fc.assert(
    fc.property(daysArbitrary, heightArbitrary, (days, height) => {
      const { visibleDays, hiddenDays } = fitAgenda(days, height);

      expect(listRowIds([...visibleDays, ...hiddenDays])).toEqual(listRowIds(days));
    }),
  );
});

it('fits the visible days, and the footer when there is one', () => {
  fc.assert(
    fc.property(daysArbitrary, heightArbitrary, (days, height) => {
      const { visibleDays, hiddenDays } = fitAgenda(days, height);
      const footerHeight = hiddenDays.length > 0 ? AGENDA_FOOTER_HEIGHT : 0;

      expect(getTotalHeight(visibleDays) + footerHeight).toBeLessThanOrEqual(height);
    }),
  );
});

it('puts each row in exactly one column of the full list', () => {
  fc.assert(
    fc.property(daysArbitrary, heightArbitrary, (days, height) => {
      expect(listRowIds(splitAgendaIntoColumns(days, height).flat())).toEqual(listRowIds(days));
    }),
  );
});
