import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { registerRootComponent } from 'expo';
import { getMockContext } from 'expo-router/testing-library';
import commonPackage from '@mantel/common/package.json';
import tvPackage from '../package.json';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
// Firebase's Node build has no React Native persistence.
jest.mock('firebase/auth', () => {
  const auth = jest.requireActual('firebase/auth');
  return { ...auth, getReactNativePersistence: () => auth.inMemoryPersistence };
});

/** Its pod is for iOS only, but it resolves its native views lazily and the app uses none. */
const LAZY_PACKAGES = ['expo-router'];

function lacksTvosPod(packageName: string): boolean {
  const directory = join('node_modules', packageName);
  const podspecs = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter(
    (path) => path.endsWith('.podspec') && ['.', 'ios'].includes(dirname(path)),
  );
  return (
    podspecs.length > 0 &&
    !podspecs.some((path) =>
      /tvos|min_supported_versions/.test(readFileSync(join(directory, path), 'utf8')),
    )
  );
}

const UNSUPPORTED_PACKAGES = Object.keys({
  ...commonPackage.dependencies,
  ...tvPackage.dependencies,
}).filter((name) => !LAZY_PACKAGES.includes(name) && lacksTvosPod(name));

it('has expo-location as its only dependency without tvOS support', () => {
  expect(UNSUPPORTED_PACKAGES).toEqual(['expo-location']);
});

it('starts, with every route, without evaluating such a dependency', () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-start',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  });
  for (const name of UNSUPPORTED_PACKAGES) {
    jest.doMock(name, () => {
      throw new Error(`${name} was evaluated`);
    });
  }

  jest.requireActual('../index');
  const routes = getMockContext('./tv/app');
  routes.keys().forEach((path) => routes(path));

  expect(registerRootComponent).toHaveBeenCalledTimes(1);
});
