import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import {
  getPermissionStatus,
  type PermissionResponse,
  type PermissionStatus,
} from './permissionStatus';

export interface PhotoLibrary {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Returns the photo's URI, or null if cancelled. The system picker needs no permission. */
  pickPhoto(): Promise<string | null>;
  /** Returns a photo that was picked while Android had destroyed the app's activity. */
  getInterruptedPick(): Promise<string | null>;
}

/** Android's picker needs no permission, so the app declares none that could be requested. */
async function readPermission(
  getResponse: () => Promise<PermissionResponse>,
): Promise<PermissionStatus> {
  return Platform.OS === 'android' ? 'granted' : getPermissionStatus(await getResponse());
}

export const photoLibrary: PhotoLibrary = {
  getPermission: () => readPermission(ImagePicker.getMediaLibraryPermissionsAsync),
  requestPermission: () => readPermission(ImagePicker.requestMediaLibraryPermissionsAsync),

  async pickPhoto() {
    const { assets } = await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0]?.uri ?? null;
  },

  async getInterruptedPick() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
  },
};
