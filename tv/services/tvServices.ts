import type { ComponentType, Ref } from 'react';
import type { PressableProps, View, ViewProps } from 'react-native';
import type { AccountStore } from '@mantel/common/account/accountStore';
import type { Coordinates } from '@mantel/common/board/coordinates';
import type { CommonServices } from '@mantel/common/services/commonServices';
import type { TvSession } from '../sync/tvSession';

export interface RemoteControl {
  Pressable: ComponentType<PressableProps & { ref: Ref<View> }>;
  /** With `autoFocus`, focus that reaches any part of the view moves to one of its controls. */
  FocusGuide: ComponentType<ViewProps & { autoFocus: boolean }>;
  requestFocus(view: View): void;
  /** Calls `listener` for each key press, with react-native-tvos's name for the key. */
  subscribeToKeys(listener: (key: string) => void): () => void;
}

export interface TvServices extends CommonServices {
  accountStore: AccountStore<TvSession>;
  remoteControl: RemoteControl;
  /** Null where the platform cannot locate the TV. Rejects when it has no permission or fix. */
  getTvCoordinates: (() => Promise<Coordinates>) | null;
}
