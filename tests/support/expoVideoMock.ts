import { EventEmitter } from 'node:events';
import type { VideoSource } from 'expo-video';

export { View as VideoView } from 'react-native';

export const playerEvents = new EventEmitter();

export const player = {
  muted: false,
  play: jest.fn(),
  source: null as VideoSource,
  addListener(eventName: string, listener: () => void) {
    playerEvents.on(eventName, listener);
    return { remove: () => playerEvents.off(eventName, listener) };
  },
};

export function useVideoPlayer(
  source: VideoSource,
  configurePlayer: (newPlayer: typeof player) => void,
) {
  player.source = source;
  configurePlayer(player);
  return player;
}
