import { readFileSync } from 'node:fs';
import { APP_NAMES } from '@mantel/dev-common/ports';
import { TEST_EMAIL, TEST_PASSWORD } from '@mantel/dev-common/testLogins';
import { exportReleaseBundles, getBundlePath } from '../support/expoCli';

const EXPORT_TIMEOUT_MS = 900_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

describe.each(APP_NAMES)('the release bundle of the %s app', (app) => {
  beforeAll(() => exportReleaseBundles(app), EXPORT_TIMEOUT_MS);

  describe.each(['ios', 'android'])('for %s', (platform) => {
    it('is Hermes bytecode', () => {
      expect(readFileSync(getBundlePath(app, platform)).toString('hex', 0, 8)).toBe(
        HERMES_MAGIC_NUMBER,
      );
    });

    it('contains sources of no other workspace than its own and common', () => {
      const sources: string[] = JSON.parse(
        readFileSync(`${getBundlePath(app, platform)}.map`, 'utf8'),
      ).sources;
      const workspaces = sources.flatMap(
        (source) => /^\/(common|dev|phone|tests|tv)\//.exec(source)?.[1] ?? [],
      );

      expect(new Set(workspaces)).toEqual(new Set(['common', app]));
    });

    it('contains no test login', () => {
      const bytecode = readFileSync(getBundlePath(app, platform));

      expect([TEST_EMAIL, TEST_PASSWORD].filter((text) => bytecode.includes(text))).toEqual([]);
    });
  });
});

it('installs no second copy of a package under a workspace', () => {
  const paths = Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages);

  expect(
    paths.filter((path) => !path.startsWith('node_modules/') && path.includes('node_modules')),
  ).toEqual([]);
});
