import { configure } from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { createDeviceServices } from '../deviceServices';
import { createReleaseServices } from '../releaseServices';

it("turns off NetInfo's reachability request", () => {
  createDeviceServices('TV');

  expect(jest.mocked(configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it("converts a blur with the platform's own unit", () => {
  const radius = createDeviceServices('TV').convertBlurRadius({
    blurPx: 20,
    imageWidth: 1920,
    viewWidth: 1920,
  });

  expect(radius).toBe(Platform.select({ ios: 40, android: 11 }));
});

it('names a missing Firebase setting', () => {
  expect(() => createReleaseServices('TV')).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY is not set');
});
