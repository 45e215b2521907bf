import { z } from 'zod/v3';
import { createListSchema, dateSchema, instantSchema } from './fieldSchemas';

const conditionCodeSchema = z.enum([
  'clear',
  'partlyCloudy',
  'cloudy',
  'fog',
  'rain',
  'heavyRain',
  'thunder',
  'thunderstorm',
  'snow',
  'sleet',
  'hail',
  'wind',
  'cloudyWind',
  'severe',
  'unknown',
]);

/** An icon: one for each condition, and a night form of the two that show the sun. */
const weatherSymbolSchema = z.enum([
  ...conditionCodeSchema.options,
  'clearNight',
  'partlyCloudyNight',
]);

export const weatherLocationSchema = z.object({
  name: z.string(),
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});

export const weatherCacheSchema = z.object({
  latitude: z.number(),
  longitude: z.number(),
  /** Set by a source that forecasts for a place near the requested coordinates. */
  placeName: z.string().optional(),
  attribution: z.string(),
  fetchedAt: instantSchema,
  current: z.object({
    tempC: z.number(),
    conditionCode: conditionCodeSchema,
    symbol: weatherSymbolSchema,
  }),
  hourly: createListSchema(
    z.object({
      time: instantSchema,
      tempC: z.number(),
      symbol: weatherSymbolSchema,
      /** 0 to 100. */
      precipChance: z.number().optional(),
    }),
  ),
  daily: createListSchema(
    z.object({
      date: dateSchema,
      highC: z.number().optional(),
      lowC: z.number().optional(),
      symbol: weatherSymbolSchema,
    }),
  ),
});

export type ConditionCode = z.infer<typeof conditionCodeSchema>;
export type WeatherSymbol = z.infer<typeof weatherSymbolSchema>;
export type WeatherLocation = z.infer<typeof weatherLocationSchema>;
export type WeatherCache = z.infer<typeof weatherCacheSchema>;
