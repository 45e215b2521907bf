// The tests' fake clock runs by itself; Testing Library would race it ahead of the emulators.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
