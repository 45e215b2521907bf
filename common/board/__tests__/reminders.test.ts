import { buildReminderRows } from '../reminders';
import { getTimeMs, LOCALE } from './fixtures';

function getDueLabels(dues: string[], daysToShow = 3): string[] {
  const reminders = dues.map((due) => ({
    id: due,
    title: 'Task',
    due,
    listName: 'Chores',
    listColor: '#FF0000',
  }));
  return buildReminderRows(reminders, daysToShow, getTimeMs('09:00'), LOCALE).map(
    ({ dueLabel }) => dueLabel,
  );
}

it.each([
  ['2027-02-09', 'Overdue'],
  ['2027-02-10', 'Today'],
  ['2027-02-10T08:59:00Z', 'Overdue'],
  ['2027-02-10T09:00:00Z', 'Today, 9:00 AM'],
  ['2027-02-11', 'Tomorrow'],
  ['2027-02-12T18:00:00Z', 'Friday, 6:00 PM'],
])('labels a reminder due %s as "%s" on 10 February at 09:00', (due, expected) => {
  expect(getDueLabels([due])).toEqual([expected]);
});

it('sorts overdue reminders first', () => {
  expect(getDueLabels(['2027-02-10', '2027-02-10T08:00:00Z'])).toEqual(['Overdue', 'Today']);
});

it('omits a reminder due after the last day to show', () => {
  expect(getDueLabels(['2027-02-12', '2027-02-13', '2027-02-13T00:00:00Z'])).toEqual(['Friday']);
});

it('gives the date of a reminder due in a week', () => {
  expect(getDueLabels(['2027-02-17'], 14)).toEqual(['Feb 17']);
});
