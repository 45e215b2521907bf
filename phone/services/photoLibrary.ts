import * as ImagePicker from 'expo-image-picker';
import { getPermissionStatus, type PermissionStatus } from './permissionStatus';

export interface PhotoLibrary {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Returns the photo's URI, or null if cancelled. The system picker needs no permission. */
  pickPhoto(): Promise<string | null>;
  /** Returns a photo that was picked while Android had destroyed the app's activity. */
  getInterruptedPick(): Promise<string | null>;
}

export const photoLibrary: PhotoLibrary = {
  getPermission: async () =>
    getPermissionStatus(await ImagePicker.getMediaLibraryPermissionsAsync()),
  requestPermission: async () =>
    getPermissionStatus(await ImagePicker.requestMediaLibraryPermissionsAsync()),

  async pickPhoto() {
    const { assets } = await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0]?.uri ?? null;
  },

  async getInterruptedPick() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
  },
};
