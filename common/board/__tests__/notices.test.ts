import { DEFAULT_CONFIG } from '../config';
import { listNotices } from '../notices';
import { createSnapshot, getTimeMs, SELECTING_CONFIG } from './fixtures';

const SNAPSHOT = createSnapshot({ generatedAt: '2027-02-10T09:00:00Z' });

it('has no notice for a snapshot that is 24 h old', () => {
  expect(listNotices(SELECTING_CONFIG, SNAPSHOT, getTimeMs('09:00', 11))).toEqual([]);
});

it('reports an older snapshot as stale', () => {
  expect(listNotices(SELECTING_CONFIG, SNAPSHOT, getTimeMs('09:01', 11))).toEqual([
    'staleSnapshot',
  ]);
});

it('does not report a stale snapshot when nothing is selected', () => {
  expect(listNotices(DEFAULT_CONFIG, SNAPSHOT, getTimeMs('09:01', 11))).toEqual([]);
});

it('reports a newer schemaVersion beside a stale snapshot', () => {
  expect(
    listNotices({ ...SELECTING_CONFIG, schemaVersion: 2 }, SNAPSHOT, getTimeMs('09:01', 11)),
  ).toEqual(['staleSnapshot', 'newerSchema']);
});
