import { getCalendars, getLocales } from 'expo-localization';
import type { LocaleSettings } from '../board/locale';

export function getLocaleSettings(): LocaleSettings {
  const [{ languageTag, temperatureUnit }] = getLocales();
  const [{ timeZone, uses24hourClock }] = getCalendars();
  return {
    languageTag,
    timeZone: timeZone ?? 'UTC',
    clockFormat: uses24hourClock ? '24h' : '12h',
    temperatureUnit: temperatureUnit ?? 'celsius',
  };
}
