import { useVideoPlayer, type VideoSource } from 'expo-video';
import { useEffect, useState } from 'react';
import { useSession } from './useSession';

const START_TIMEOUT_MS = 15_000;

export type LiveStatus = 'loading' | 'playing' | 'failed';

export function useLiveVideo(cameraId: string) {
  const { homeHub } = useSession().home;
  const [status, setStatus] = useState<LiveStatus>('loading');
  const [stream, setStream] = useState<VideoSource>(null);
  const source = status === 'failed' ? null : stream;
  const player = useVideoPlayer(source, (newPlayer) => {
    newPlayer.muted = true;
    // On Apple TV the default mode would stop the household's music.
    newPlayer.audioMixingMode = 'mixWithOthers';
  });

  useEffect(() => {
    homeHub.getLiveUrl(cameraId).then(
      ({ url, contentType }) => setStream({ uri: url, contentType }),
      () => setStatus('failed'),
    );
  }, [homeHub, cameraId]);

  useEffect(() => {
    if (!source) return;
    const subscriptions = [
      player.addListener('statusChange', (event) => {
        if (event.status === 'error') setStatus('failed');
        else setStatus(event.status === 'readyToPlay' ? 'playing' : 'loading');
      }),
      player.addListener('playToEnd', () => setStatus('failed')),
    ];
    player.play();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [player, source]);

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(() => setStatus('failed'), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return { player: source ? player : null, status };
}
