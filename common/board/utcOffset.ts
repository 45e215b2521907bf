import { MINUTE_MS } from '../constants/time';

// date-fns's time zone package needs Intl features that Hermes lacks, so the offset is derived
// from a formatted time. On Hermes each format is a native call, so the results are cached.

const MAX_CACHED_OFFSET_COUNT = 1_000;

interface Zone {
  format: Intl.DateTimeFormat;
  offsetsByMinute: Map<number, number>;
}

const zonesByName = new Map<string, Zone>();

function getZone(timeZone: string): Zone {
  const zone = zonesByName.get(timeZone) ?? {
    format: new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
    offsetsByMinute: new Map<number, number>(),
  };
  zonesByName.set(timeZone, zone);
  return zone;
}

/** Reads "2/10/2027, 9:05 PM" as a time in UTC. */
function parseWallClock(text: string): number {
  const [month = 1, day = 1, year = 0, printedHour = 0, minute = 0] = text.split(/\D+/).map(Number);
  // Hermes formats through the system, whose 24-hour setting can remove the AM or PM.
  const hour = /[AP]M/.test(text)
    ? (printedHour % 12) + (text.includes('PM') ? 12 : 0)
    : printedHour;
  return Date.UTC(year, month - 1, day, hour, minute);
}

export function getUtcOffsetMs(instantMs: number, timeZone: string): number {
  const { format, offsetsByMinute } = getZone(timeZone);
  const minuteStartMs = Math.floor(instantMs / MINUTE_MS) * MINUTE_MS;
  const offsetMs =
    offsetsByMinute.get(minuteStartMs) ??
    parseWallClock(format.format(minuteStartMs)) - minuteStartMs;
  if (offsetsByMinute.size >= MAX_CACHED_OFFSET_COUNT) offsetsByMinute.clear();
  offsetsByMinute.set(minuteStartMs, offsetMs);
  return offsetMs;
}
