import { EventEmitter } from 'node:events';

export { View as VideoView } from 'react-native';

export const playerEvents = new EventEmitter();

export const player = {
  muted: false,
  play: jest.fn(),
  replaceAsync: jest.fn(async () => undefined),
  addListener(eventName: string, listener: () => void) {
    playerEvents.on(eventName, listener);
    return { remove: () => playerEvents.off(eventName, listener) };
  },
};

export function useVideoPlayer(_source: null, configurePlayer: (newPlayer: typeof player) => void) {
  configurePlayer(player);
  return player;
}
