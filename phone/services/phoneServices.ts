import type { ComponentType } from 'react';
import type { AccountStore } from '@mantel/common/account/accountStore';
import type { ImageDecoder } from '../sync/encodeWallpaper';
import type { PhoneSession } from '../sync/phoneSession';
import type { SyncServices } from '../sync/syncContext';
import type { PhotoLibrary } from './photoLibrary';

export interface TimePickerProps {
  label: string;
  /** `HH:mm` */
  time: string;
  onChange(time: string): void;
}

export interface PhoneServices extends SyncServices {
  accountStore: AccountStore<PhoneSession>;
  photoLibrary: PhotoLibrary;
  decodeImage: ImageDecoder;
  TimePicker: ComponentType<TimePickerProps>;
  openSystemSettings(): Promise<void>;
}
