import { Pressable, TVEventHandler, TVFocusGuideView } from 'react-native';
import type { RemoteControl } from './tvServices';

export const remoteControl: RemoteControl = {
  Pressable,
  FocusGuide: TVFocusGuideView,
  requestFocus: (view) => view.requestTVFocus(),
  subscribeToKeys(listener) {
    const subscription = TVEventHandler.addListener(({ eventType }) => listener(eventType));
    return () => subscription?.remove();
  },
};
