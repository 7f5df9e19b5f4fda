import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { createStore, useStore } from 'zustand';
import type { MediaEvent, MediaOutput } from './mediaOutput';
import { ignorePlayRejections } from './playRejections';

interface Request {
  url: string;
  notify: (event: MediaEvent) => void;
}

// Each attempt gets a player of its own: in a browser one that has failed does not report a second failure.
const requested = createStore<{ attempt: number; request?: Request }>(() => ({ attempt: 0 }));
let shown: VideoPlayer | undefined;

/** Plays in the `VideoSurface` that is on screen. */
export const videoOutput: MediaOutput = {
  prepare: () => Promise.resolve(ignorePlayRejections()),
  open({ url }, notify) {
    videoOutput.close();
    requested.setState(({ attempt }) => ({ attempt: attempt + 1, request: { url, notify } }));
  },
  read: () => ({
    position: shown?.currentTime ?? 0,
    duration: 0,
    paused: shown?.status === 'readyToPlay' && !shown.playing,
  }),
  play: () => shown?.play(),
  pause: () => shown?.pause(),
  close() {
    // Ends the download at once. It rejects if the player is released first, which ends it too.
    shown?.replaceAsync(null).catch(() => undefined);
    shown = undefined;
    requested.setState({ request: undefined });
  },
};

function attach(player: VideoPlayer, notify: Request['notify']) {
  const subscriptions = [
    player.addListener('statusChange', ({ status }) => notify(status === 'error' ? 'failed' : 'changed')),
    // In a browser the event comes before the property changes.
    player.addListener('playingChange', () => queueMicrotask(() => notify('changed'))),
    player.addListener('playToEnd', () => notify('ended')),
  ];
  shown = player;
  if (player.status === 'error') notify('failed');
  else player.play();
  return () => {
    subscriptions.forEach((subscription) => subscription.remove());
    if (shown === player) shown = undefined;
  };
}

function Video({ url, notify }: Request) {
  const player = useVideoPlayer(url);
  useEffect(() => attach(player, notify), [player, notify]);
  return <VideoView player={player} contentFit="contain" playsInline style={styles.video} />;
}

export function VideoSurface() {
  const { attempt, request } = useStore(requested);
  return request ? <Video key={attempt} {...request} /> : null;
}

const styles = StyleSheet.create({ video: { position: 'absolute', width: '100%', height: '100%' } });
