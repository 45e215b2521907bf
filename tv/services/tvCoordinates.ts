import type { LocationObject } from 'expo-location';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import type { Coordinates } from '@mantel/common/board/coordinates';

const POSITION_TIMEOUT_MS = 15_000;

async function getAndroidCoordinates(): Promise<Coordinates> {
  // expo-location has no tvOS build and throws there when it is evaluated.
  const Location = await import('expo-location');
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new Error('The foreground location permission was not granted');
  const { coords } =
    (await Location.getLastKnownPositionAsync()) ??
    (await pTimeout<LocationObject>(
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }),
      {
        milliseconds: POSITION_TIMEOUT_MS,
      },
    ));
  return { latitude: coords.latitude, longitude: coords.longitude };
}

export const getTvCoordinates = Platform.OS === 'android' ? getAndroidCoordinates : null;
