import { useVideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { useSession } from './useSession';

const START_TIMEOUT_MS = 15_000;

export type LiveStatus = 'loading' | 'playing' | 'failed';

export function useLiveVideo(cameraId: string) {
  const { homeHub } = useSession().home;
  const [status, setStatus] = useState<LiveStatus>('loading');
  const hasFailed = status === 'failed';
  const player = useVideoPlayer(null, (newPlayer) => {
    newPlayer.muted = true;
    // On Apple TV the default mode would stop the household's music.
    newPlayer.audioMixingMode = 'mixWithOthers';
  });

  useEffect(() => {
    if (hasFailed) return void player.replaceAsync(null);
    let isCancelled = false;
    const subscriptions = [
      player.addListener('statusChange', (event) => {
        if (event.status === 'error') setStatus('failed');
        else setStatus(event.status === 'readyToPlay' ? 'playing' : 'loading');
      }),
      player.addListener('playToEnd', () => {
        // Android also reports the end of the empty source that the player starts with.
        setStatus((previous) => (previous === 'playing' ? 'failed' : previous));
      }),
    ];

    async function startStream(): Promise<void> {
      const { url, contentType } = await homeHub.getLiveUrl(cameraId);
      if (!isCancelled) await player.replaceAsync({ uri: url, contentType });
      if (!isCancelled) player.play();
    }
    startStream().catch(() => setStatus('failed'));

    return () => {
      isCancelled = true;
      subscriptions.forEach((subscription) => subscription.remove());
    };
  }, [homeHub, cameraId, player, hasFailed]);

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(() => setStatus('failed'), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return { player, status };
}
