import { z } from 'zod/v3';
import { createListSchema, instantSchema } from './fieldSchemas';
import { wallpaperSchema } from './wallpaper';

export const SCHEMA_VERSION = 1;
export const MIN_DAYS_TO_SHOW = 1;
export const MAX_DAYS_TO_SHOW = 14;
/** The limit for each list of calendar, reminder list, camera or accessory ids. */
export const MAX_SELECTED_ID_COUNT = 500;
export const MAX_HOME_COUNT = 10;
/** The limit for the name of a home, a phone or a TV. */
export const MAX_NAME_LENGTH = 60;

export const RIGHT_PANEL_KEYS = ['reminders', 'weather', 'cameras', 'home'] as const;

export type RightPanelKey = (typeof RIGHT_PANEL_KEYS)[number];
export type PanelKey = 'agenda' | RightPanelKey;

const idListSchema = createListSchema(z.string());
const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
const panelToggleSchema = z.boolean().catch(true);

const panelsSchema = z.object({
  agenda: panelToggleSchema,
  reminders: panelToggleSchema,
  weather: panelToggleSchema,
  cameras: panelToggleSchema,
  home: panelToggleSchema,
});

const nightModeSchema = z.object({
  enabled: z.boolean().catch(false),
  startTime: timeOfDaySchema.catch('22:30'),
  endTime: timeOfDaySchema.catch('06:00'),
});

const homeSchema = z.object({ id: z.string(), name: z.string(), url: z.string() });

/** The ids in a selection are local to the source device. */
export const selectionSchema = z.object({
  calendarIds: idListSchema,
  reminderListIds: idListSchema,
  redactedCalendarIds: idListSchema,
});

/** The `config` document. A missing or invalid setting takes its default. */
export const configSchema = selectionSchema.extend({
  id: z.literal('current').catch('current'),
  schemaVersion: z.number().int().catch(SCHEMA_VERSION),
  updatedAt: instantSchema.optional().catch(undefined),
  sourceDevice: z
    .object({ installationId: z.string(), name: z.string() })
    .optional()
    .catch(undefined),
  daysToShow: z.number().int().min(MIN_DAYS_TO_SHOW).max(MAX_DAYS_TO_SHOW).catch(3),
  panels: panelsSchema.catch(panelsSchema.parse({})),
  rightColumnOrder: createListSchema(z.enum(RIGHT_PANEL_KEYS)).transform((keys) => [
    ...new Set([...keys, ...RIGHT_PANEL_KEYS]),
  ]),
  wallpaper: wallpaperSchema.catch(wallpaperSchema.parse({})),
  homes: createListSchema(homeSchema),
  cameraIds: idListSchema,
  accessoryIds: idListSchema,
  clockFormat: z.enum(['auto', '12h', '24h']).catch('auto'),
  temperatureUnit: z.enum(['auto', 'celsius', 'fahrenheit']).catch('auto'),
  nightMode: nightModeSchema.catch(nightModeSchema.parse({})),
});

export type BoardConfig = z.infer<typeof configSchema>;
export type Selection = z.infer<typeof selectionSchema>;
export type NightMode = z.infer<typeof nightModeSchema>;
export type Home = z.infer<typeof homeSchema>;

export const DEFAULT_CONFIG: BoardConfig = configSchema.parse({});
