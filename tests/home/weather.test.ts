import { startClock } from '../support/clock';
import { startHubServer } from '../support/hubServer/hubServer';
import { createEntity } from '../support/hubServer/hubState';
import type { HubState } from '../support/hubServer/hubState';
import { connectHomeClient } from './homeClient';

// The hub is in Los Angeles, where the test clock reads 8:35 AM on 14 May.
const SUN_ATTRIBUTES = {
  next_setting: '2027-05-14T20:30:00-07:00',
  next_rising: '2027-05-15T05:40:00-07:00',
};

interface HubWeather {
  condition?: string;
  sunState?: string;
  attributes?: object;
  forecasts?: HubState['forecasts'];
}

async function fetchWeather({
  condition = 'sunny',
  sunState = 'above_horizon',
  attributes,
  forecasts = {},
}: HubWeather) {
  const server = await startHubServer({
    'sun.sun': createEntity('Sun', sunState, SUN_ATTRIBUTES),
    'weather.home': createEntity('Forecast', condition, {
      temperature: 20,
      temperature_unit: '°C',
      ...attributes,
    }),
  });
  server.state.forecasts = forecasts;
  return (await connectHomeClient(server.url)).weatherSource.fetchWeather(45.54, -122.65);
}

beforeEach(() => startClock());

it.each([
  ['clear-night', 'clearNight'],
  ['cloudy', 'cloudy'],
  ['exceptional', 'severe'],
  ['fog', 'fog'],
  ['hail', 'hail'],
  ['lightning', 'thunder'],
  ['lightning-rainy', 'thunderstorm'],
  ['partlycloudy', 'partlyCloudy'],
  ['pouring', 'heavyRain'],
  ['rainy', 'rain'],
  ['snowy', 'snow'],
  ['snowy-rainy', 'sleet'],
  ['sunny', 'clear'],
  ['windy', 'wind'],
  ['windy-variant', 'cloudyWind'],
  ['unknown', 'unknown'],
])('maps the condition %s to the symbol %s', async (condition, expected) => {
  expect((await fetchWeather({ condition })).current.symbol).toBe(expected);
});

it('uses the night form of the current condition after sunset', async () => {
  const { current } = await fetchWeather({ condition: 'partlycloudy', sunState: 'below_horizon' });

  expect(current.symbol).toBe('partlyCloudyNight');
});

it.each([
  ['Data from a weather service', 'Data from a weather service'],
  [undefined, 'Forecast from Home Assistant'],
])('gives the attribution %s as "%s"', async (attribution, expected) => {
  expect((await fetchWeather({ attributes: { attribution } })).attribution).toBe(expected);
});

it('maps the future items of an hourly forecast, with night forms after sunset', async () => {
  const hourly = ['08', '20', '21'].map((hour) => ({
    datetime: `2027-05-14T${hour}:00:00.000000-07:00`,
    condition: 'partlycloudy',
    temperature: 15,
    precipitation_probability: 30,
  }));

  expect(
    (await fetchWeather({ attributes: { supported_features: 2 }, forecasts: { hourly } })).hourly,
  ).toEqual([
    { time: '2027-05-15T03:00:00.000Z', tempC: 15, symbol: 'partlyCloudy', precipChance: 30 },
    { time: '2027-05-15T04:00:00.000Z', tempC: 15, symbol: 'partlyCloudyNight', precipChance: 30 },
  ]);
});

it('maps a daily forecast in the unit of the entity and the time zone of the hub', async () => {
  const daily = [
    { datetime: '2027-05-15T01:00:00+00:00', condition: 'rainy', temperature: 68, templow: 50 },
  ];

  const weather = await fetchWeather({
    attributes: { supported_features: 1, temperature_unit: '°F' },
    forecasts: { daily },
  });

  expect(weather.daily).toEqual([{ date: '2027-05-14', symbol: 'rain', highC: 20, lowC: 10 }]);
});

it('joins the day and night of a twice-daily forecast', async () => {
  const periods = [
    {
      datetime: '2027-05-14T06:00:00-07:00',
      condition: 'sunny',
      temperature: 22,
      is_daytime: true,
    },
    {
      datetime: '2027-05-14T18:00:00-07:00',
      condition: 'rainy',
      temperature: 9,
      is_daytime: false,
    },
  ];

  const weather = await fetchWeather({
    attributes: { supported_features: 4 },
    forecasts: { twice_daily: periods },
  });

  expect(weather.daily).toEqual([{ date: '2027-05-14', symbol: 'clear', highC: 22, lowC: 9 }]);
});

it('reads a null forecast as empty', async () => {
  const weather = await fetchWeather({
    attributes: { supported_features: 3 },
    forecasts: { hourly: null, daily: null },
  });

  expect(weather).toMatchObject({ hourly: [], daily: [] });
});

it('rejects while the weather entity is unavailable', async () => {
  await expect(fetchWeather({ condition: 'unavailable' })).rejects.toThrow(
    'The hub has no available weather entity',
  );
});
