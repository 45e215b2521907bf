import * as fc from 'fast-check';
import { configSchema, DEFAULT_CONFIG } from '../config';
import { snapshotSchema } from '../snapshot';
import { createEvent } from './fixtures';

describe('configSchema', () => {
  it('gives an invalid setting its default and keeps the others', () => {
    expect(
      configSchema.parse({ daysToShow: 99, wallpaper: { dim: 'dark', blurPx: 20 } }),
    ).toMatchObject({
      daysToShow: 3,
      wallpaper: { dim: 0.3, blurPx: 20 },
    });
  });

  it('ignores unknown fields and panels', () => {
    expect(configSchema.parse({ plan: 'premium', panels: { photos: true } })).toEqual(
      DEFAULT_CONFIG,
    );
  });

  it('repairs a panel order with unknown, repeated and missing keys', () => {
    const { rightColumnOrder } = configSchema.parse({
      rightColumnOrder: ['home', 'photos', 'home'],
    });

    expect(rightColumnOrder).toEqual(['home', 'reminders', 'weather', 'cameras']);
  });

  it('has night mode off and automatic formats by default', () => {
    expect(DEFAULT_CONFIG).toMatchObject({
      nightMode: { enabled: false },
      clockFormat: 'auto',
      temperatureUnit: 'auto',
    });
  });

  it('turns any field values into a config that survives storage', () => {
    fc.assert(
      fc.property(
        fc.dictionary(fc.constantFrom(...Object.keys(DEFAULT_CONFIG)), fc.jsonValue()),
        (fields) => {
          const config = configSchema.parse(fields);

          expect(configSchema.parse(JSON.parse(JSON.stringify(config)))).toEqual(config);
        },
      ),
    );
  });
});

describe('snapshotSchema', () => {
  it('skips any malformed item and keeps the valid ones', () => {
    const event = createEvent('Lunch', 0, 1);
    const fields = {
      sourceInstallationId: 'phone',
      generatedAt: event.start,
      rangeStart: '2027-02-10',
      rangeEnd: '2027-02-12',
    };
    fc.assert(
      fc.property(fc.anything(), (item) => {
        const snapshot = snapshotSchema.parse({
          ...fields,
          events: [item, event, { ...event, end: 'soon' }],
          reminders: [item],
        });

        expect(snapshot).toMatchObject({ events: [event], reminders: [] });
      }),
    );
  });
});
