import { formatAgenda, LOCALE, SELECTING_CONFIG } from '@mantel/common/board/__tests__/fixtures';
import { buildAgenda } from '@mantel/common/board/agenda';
import { getNextUp } from '@mantel/common/board/nextUp';
import { buildReminderRows } from '@mantel/common/board/reminders';
import { buildSchedule } from '@mantel/common/board/schedule';
import { snapshotSchema, type Snapshot } from '@mantel/common/board/snapshot';
import { buildTimeline } from '@mantel/common/board/timeline';
import { buildFromRawValues, type PhoneState } from './calendarFixtures';

export function buildBoard(snapshot: Snapshot, now: string, timeZone: string) {
  const schedule = buildSchedule(SELECTING_CONFIG, snapshotSchema.parse(snapshot));
  const nowMs = Date.parse(now);
  const locale = { ...LOCALE, timeZone };
  const days = buildAgenda(schedule, 3, nowMs, locale);
  return {
    days,
    agenda: formatAgenda(days),
    nextUp: getNextUp(schedule, nowMs, locale),
    timeline: buildTimeline(schedule.events, nowMs, locale),
    reminders: buildReminderRows(schedule.reminders, 3, nowMs, locale),
  };
}

export async function publishBoard(phone: PhoneState, tvTimeZone = phone.timeZone ?? 'UTC') {
  const { snapshot } = await buildFromRawValues(phone);
  return buildBoard(snapshot, snapshot.generatedAt, tvTimeZone);
}
