import {
  clearAllPreloadedSources,
  clearPreloadedSource,
  createAudioPlayer,
  getPreloadedSources,
  preload,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';
import type { AudioOutput, Media, MediaEvent } from './mediaOutput';
import { ignorePlayRejections } from './playRejections';

interface Opened {
  player: AudioPlayer;
  media: Media;
  notify: (event: MediaEvent) => void;
  /** Known to have been paused on purpose. */
  held?: boolean;
  /** Where a seek that has not finished is heading. */
  target?: { seconds: number; sent: boolean };
}

let opened: Opened | undefined;

/** iOS can seek only in a file that has loaded. Until then the player is muted, so that its start is not heard. */
function sendSeek(file: Opened) {
  const { player, target } = file;
  if (!target || target.sent || player.duration <= 0) return;
  target.sent = true;
  const arrive = () => {
    if (opened !== file || file.target !== target) return;
    file.target = undefined;
    player.muted = false;
  };
  player.seekTo(target.seconds, 0, 0).then(arrive, arrive);
}

function onStatus({ error, didJustFinish }: AudioStatus) {
  if (!opened) return;
  if (error) return opened.notify('failed');
  sendSeek(opened);
  // On a phone the end of one file can be announced after the next is opened, which is then still at its start.
  opened.notify(didJustFinish && opened.player.currentTime > 0 ? 'ended' : 'changed');
}

function newPlayer(url: string): AudioPlayer {
  ignorePlayRejections();
  // The session outlives each file, or iOS would suspend a locked app between two ayat.
  const player = createAudioPlayer(url, { keepAudioSessionActive: true });
  player.addListener('playbackStatusUpdate', onStatus);
  return player;
}

/** Android ends background playback after three minutes unless the player is on the lock screen. */
function showOnLockScreen(player: AudioPlayer, { caption, live }: Media, previous: Media | undefined) {
  // Activating again would rebuild Android's media session for every ayah.
  if (previous?.live === live) return player.updateLockScreenMetadata(caption);
  player.setActiveForLockScreen(true, caption, { isLiveStream: live, showSeekBackward: !live, showSeekForward: !live });
}

/** Android also calls a player paused while it waits for data, so a real pause is remembered through such waits. */
function isPaused(file: Opened): boolean {
  file.held = file.player.paused && (file.held || !file.player.isBuffering);
  return file.held;
}

export const audioOutput: AudioOutput = {
  async prepare() {
    // Set for each new player, since a video may have changed the session in between.
    if (opened) return;
    await setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' });
  },

  open(media, notify) {
    const previous = opened;
    const player = previous?.player ?? newPlayer(media.url);
    opened = { player, media, notify, target: media.startAt > 0 ? { seconds: media.startAt, sent: false } : undefined };
    if (previous) player.replace(media.url);
    player.muted = media.startAt > 0;
    showOnLockScreen(player, media, previous?.media);
    player.play();
  },

  read() {
    if (!opened) return { position: 0, duration: 0, paused: true };
    sendSeek(opened);
    const { player, target } = opened;
    const { currentTime, duration } = player.currentStatus;
    return { position: target?.seconds ?? currentTime, duration, paused: isPaused(opened) };
  },

  play() {
    if (!opened) return;
    opened.held = false;
    opened.player.play();
  },

  pause() {
    if (!opened || isPaused(opened)) return;
    opened.held = true;
    opened.player.pause();
  },

  seek(seconds) {
    if (!opened) return;
    opened.target = { seconds, sent: false };
    sendSeek(opened);
  },

  async prefetch(url) {
    for (const kept of await getPreloadedSources()) {
      if (kept !== url && kept !== opened?.media.url) await clearPreloadedSource(kept);
    }
    await preload(url);
  },

  close() {
    if (!opened) return;
    const { player } = opened;
    opened = undefined;
    // iOS refuses an empty source, so releasing the player is the one way to end its download.
    player.removeAllListeners('playbackStatusUpdate');
    player.pause();
    player.clearLockScreenControls();
    player.remove();
    player.release();
    // A browser keeps even an error page that it fetched ahead, and a retry must not be given that.
    void clearAllPreloadedSources();
  },
};
