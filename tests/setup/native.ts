import { runInThisContext } from 'node:vm';

// jest-expo replaces fetch with a native mock; the Firebase emulators need Node's.
globalThis.fetch = runInThisContext('fetch');

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
