import { z } from 'zod/v3';
import { createListSchema, dateSchema, hexColorSchema, instantSchema } from './fieldSchemas';

export const MAX_EVENT_COUNT = 200;
export const MAX_REMINDER_COUNT = 100;
export const DEFAULT_CALENDAR_COLOR = '#8E9AA6';
/** The published title of an untitled, private or redacted event. */
export const BUSY_TITLE = 'Busy';

const colorSchema = hexColorSchema.catch(DEFAULT_CALENDAR_COLOR);

const eventFields = {
  id: z.string(),
  title: z.string(),
  calendarColor: colorSchema,
  location: z.string().optional().catch(undefined),
};

/** `end` is exclusive. */
const eventItemSchema = z.discriminatedUnion('allDay', [
  z.object({ ...eventFields, allDay: z.literal(true), start: dateSchema, end: dateSchema }),
  z.object({ ...eventFields, allDay: z.literal(false), start: instantSchema, end: instantSchema }),
]);

const reminderItemSchema = z.object({
  id: z.string(),
  title: z.string(),
  due: z.union([instantSchema, dateSchema]),
  listName: z.string(),
  listColor: colorSchema,
});

/** The `snapshot` document. `rangeEnd` is inclusive. */
export const snapshotSchema = z.object({
  id: z.literal('current').catch('current'),
  sourceInstallationId: z.string(),
  generatedAt: instantSchema,
  rangeStart: dateSchema,
  rangeEnd: dateSchema,
  events: createListSchema(eventItemSchema),
  reminders: createListSchema(reminderItemSchema),
});

export type EventItem = z.infer<typeof eventItemSchema>;
export type ReminderItem = z.infer<typeof reminderItemSchema>;
export type Snapshot = z.infer<typeof snapshotSchema>;
