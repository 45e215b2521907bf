import type { PermissionStatus } from '../../phone/services/permissionStatus';
import type { PhotoLibrary } from '../../phone/services/photoLibrary';

/** Returns a photo library whose permission starts undetermined and is granted on request. */
export function createFakePhotoLibrary(pickPhoto: PhotoLibrary['pickPhoto']): PhotoLibrary {
  let permission: PermissionStatus = 'undetermined';
  return {
    pickPhoto,
    getPermission: async () => permission,
    requestPermission: async () => (permission = 'granted'),
    getInterruptedPick: async () => null,
  };
}
