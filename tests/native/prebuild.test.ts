import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { join } from 'node:path';
import type { AppName } from '@mantel/dev-common/ports';
import { runExpo } from '../support/expoCli';

/** Inside the repository, so that a copy of an app resolves its packages. */
const OUTPUT_DIRECTORY = 'test-results';
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

const projectDirectories = { phone: '', tv: '' };

function readProjectFile(app: AppName, path: string): string {
  return readFileSync(join(projectDirectories[app], path), 'utf8');
}

function readInfoPlist(app: AppName): string {
  return readProjectFile(app, 'ios/Mantel/Info.plist').replace(/>\s+</g, '><');
}

function getUsageDescriptions(app: AppName): Record<string, string> {
  const matches = readInfoPlist(app).matchAll(
    /<key>NS(\w+)UsageDescription<\/key><string>(.*?)<\/string>/g,
  );
  return Object.fromEntries([...matches].map(([, name, text]) => [name, text]));
}

/** Returns the permissions of the app's and its linked modules' manifests, less the blocked ones. */
function listAndroidPermissions(app: AppName): string[] {
  const dependencies = ['common', app].flatMap((workspace) =>
    Object.keys(JSON.parse(readFileSync(`${workspace}/package.json`, 'utf8')).dependencies),
  );
  const paths = [
    join(projectDirectories[app], MANIFEST_PATH),
    ...dependencies.map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`),
  ];
  const manifests = paths.filter(existsSync).map((path) => readFileSync(path, 'utf8'));
  const elements = [
    ...manifests.join('').matchAll(/<uses-permission[^>]*permission\.(\w+)[^>]*>/g),
  ];
  const names = new Set(elements.map(([, name = '']) => name));
  for (const [element, name = ''] of elements) {
    if (element.includes('tools:node="remove"')) names.delete(name);
  }
  return [...names].sort();
}

// Prebuild rewrites package.json, so it runs on a copy.
beforeAll(() => {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const app of ['phone', 'tv'] as const) {
    projectDirectories[app] = mkdtempSync(join(OUTPUT_DIRECTORY, `${app}-`));
    cpSync(app, projectDirectories[app], {
      recursive: true,
      filter: (path) => !/^\w+\/(android|dist|ios)$|__tests__/.test(path),
    });
    runExpo(projectDirectories[app], 'prebuild --no-install');
  }
});

afterAll(() =>
  Object.values(projectDirectories)
    .filter(Boolean)
    .forEach((directory) => rmSync(directory, { recursive: true })),
);

describe.each(['phone', 'tv'] as const)('the %s app', (app) => {
  it('has its bundle identifier and version', () => {
    expect(readProjectFile(app, 'ios/Mantel.xcodeproj/project.pbxproj')).toContain(
      `app.mantel.${app}`,
    );
    expect(readProjectFile(app, 'android/app/build.gradle')).toContain(
      `applicationId 'app.mantel.${app}'`,
    );
    expect(readInfoPlist(app)).toContain(
      '<key>CFBundleShortVersionString</key><string>1.0.0</string>',
    );
  });

  it('has Android backup off', () => {
    expect(readProjectFile(app, MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  it('may reach a hub on the local network over HTTP', () => {
    expect(readProjectFile(app, MANIFEST_PATH)).toContain('android:usesCleartextTraffic="true"');
    expect(readInfoPlist(app)).toContain('<key>NSAllowsLocalNetworking</key><true/>');
  });
});

describe('the phone app', () => {
  it('has only the iOS permissions that it uses, in its own words', () => {
    const calendars = 'Mantel shows the calendars that you choose on your TV.';
    const reminders = 'Mantel shows due reminders from the lists that you choose on your TV.';

    expect(getUsageDescriptions('phone')).toEqual({
      Calendars: calendars,
      CalendarsFullAccess: calendars,
      Reminders: reminders,
      RemindersFullAccess: reminders,
      PhotoLibrary: 'Mantel uses the one photo that you choose as your board’s wallpaper.',
      LocalNetwork:
        'Mantel connects to your Home Assistant to list the cameras and accessories for your board.',
    });
  });

  it('has only the Android permissions that it uses', () => {
    expect(listAndroidPermissions('phone')).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'INTERNET',
      'READ_CALENDAR',
      'WRITE_CALENDAR',
    ]);
  });

  it('declares its background task', () => {
    expect(readInfoPlist('phone')).toMatch(
      /UIBackgroundModes<\/key><array>(<string>\w+<\/string>)*<string>processing</,
    );
    expect(readInfoPlist('phone')).toContain('BGTaskSchedulerPermittedIdentifiers');
  });

  it('has an adaptive icon', () => {
    expect(
      readProjectFile('phone', 'android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'),
    ).toContain('<adaptive-icon');
  });
});

describe('the TV app', () => {
  it('asks for no permission on Apple TV', () => {
    expect(getUsageDescriptions('tv')).toEqual({});
  });

  it('has only the Android permissions that it uses', () => {
    expect(listAndroidPermissions('tv')).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'INTERNET',
    ]);
  });

  it('targets tvOS, with its brand images', () => {
    expect(readProjectFile('tv', 'ios/Mantel.xcodeproj/project.pbxproj')).toContain(
      'SDKROOT = appletvos',
    );
    expect(readdirSync(join(projectDirectories.tv, 'ios/Mantel/Images.xcassets'))).toContain(
      'TVAppIcon.brandassets',
    );
  });

  it('is in the Android TV launcher, with its banner', () => {
    expect(readProjectFile('tv', MANIFEST_PATH)).toMatch(/android:banner=.*LEANBACK_LAUNCHER/s);
  });

  it.each(['touchscreen', 'location', 'wifi'])('does not require %s hardware', (feature) => {
    expect(readProjectFile('tv', MANIFEST_PATH)).toContain(
      `"android.hardware.${feature}" android:required="false"`,
    );
  });
});
