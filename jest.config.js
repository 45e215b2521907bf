const { availableParallelism } = require('node:os');
const { transformIgnorePatterns: expoIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_ONLY_PACKAGES = ['p-timeout', 'react-error-boundary'];
const transformIgnorePatterns = expoIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES.join('|')}|`),
);

// Firebase's React Native build needs XMLHttpRequest, so screen tests use its Node build.
const firebaseNodeBuilds = Object.fromEntries(
  [
    'firebase/app',
    'firebase/auth',
    'firebase/firestore',
    'firebase/firestore/lite',
    '@firebase/auth',
    '@firebase/firestore',
    '@firebase/firestore/lite',
    '@firebase/util',
  ].map((name) => [`^${name}$`, require.resolve(name)]),
);

function getSetupOptions(...setupNames) {
  return {
    setupFiles: ['fetch', ...setupNames].map((name) => `<rootDir>/tests/setup/${name}.ts`),
    setupFilesAfterEnv: ['<rootDir>/tests/setup/afterEach.ts'],
  };
}

/** Runs the components (`*.test.tsx`) and device adapters (`services/`) of `directories`. */
function createAppProject(app, platform, directories) {
  return {
    displayName: `${app}-${platform}`,
    preset: `jest-expo/${platform}`,
    testMatch: directories.flatMap((directory) => [
      `<rootDir>/${directory}/**/*.test.tsx`,
      `<rootDir>/${directory}/services/**/*.test.ts`,
    ]),
    ...getSetupOptions('native', app),
    moduleNameMapper: { ...firebaseNodeBuilds, '^@/(.*)$': `<rootDir>/${app}/$1` },
    transformIgnorePatterns,
  };
}

module.exports = {
  // With a cold cache, the first screen test of a project transforms React Native.
  testTimeout: 180_000,
  // Most tests wait for the emulators, so two workers help even on two cores.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      ...getSetupOptions('properties'),
      testPathIgnorePatterns: ['/node_modules/', '/services/', '<rootDir>/tests/native/'],
      transformIgnorePatterns,
    },
    ...['ios', 'android'].flatMap((platform) => [
      createAppProject('phone', platform, ['phone']),
      createAppProject('tv', platform, ['tv', 'common']),
    ]),
    { displayName: 'native-build', testMatch: ['<rootDir>/tests/native/*.test.ts'] },
  ],
};
