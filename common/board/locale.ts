import type { BoardConfig } from './config';

export interface LocaleSettings {
  /** A BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  /** An IANA name, such as `Europe/London`. */
  timeZone: string;
  clockFormat: '12h' | '24h';
  temperatureUnit: 'celsius' | 'fahrenheit';
}

export function applyLocaleOverrides(
  deviceLocale: LocaleSettings,
  { clockFormat, temperatureUnit }: Pick<BoardConfig, 'clockFormat' | 'temperatureUnit'>,
): LocaleSettings {
  return {
    ...deviceLocale,
    clockFormat: clockFormat === 'auto' ? deviceLocale.clockFormat : clockFormat,
    temperatureUnit: temperatureUnit === 'auto' ? deviceLocale.temperatureUnit : temperatureUnit,
  };
}
