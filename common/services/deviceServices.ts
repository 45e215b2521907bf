import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener, configure } from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { deviceName } from 'expo-device';
import { Platform } from 'react-native';
import { convertAndroidBlurRadius, convertAppleBlurRadius } from '../board/blurRadius';
import { sanitizeText } from '../board/publishedText';
import type { CommonServices } from './commonServices';
import { getLocaleSettings } from './localeSettings';

type DeviceServices = Omit<CommonServices, 'firebase' | 'createHomeServices'>;

/** Returns the adapters over the device's own APIs. */
export function createDeviceServices(defaultDeviceName: string): DeviceServices {
  // On Apple platforms, NetInfo would otherwise request a Google URL every minute.
  configure({ reachabilityShouldRun: () => false });

  return {
    storage: AsyncStorage,
    deviceName: sanitizeText(deviceName) || defaultDeviceName,
    createId: randomUUID,
    getLocaleSettings,
    subscribeToConnectivity: (listener) =>
      addEventListener(({ isConnected }) => listener(isConnected !== false)),
    convertBlurRadius:
      Platform.OS === 'android' ? convertAndroidBlurRadius : convertAppleBlurRadius,
  };
}
