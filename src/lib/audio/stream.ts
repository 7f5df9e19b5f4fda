import { createStore } from 'zustand/vanilla';
import type { MediaEvent, MediaOutput } from '@/lib/device/mediaOutput';
import { captionOf } from './caption';
import { streamIdOf, type StreamSource } from './streamSource';
import type { Track } from './track';

const STALL_MS = 15_000;
/** A shorter wait, as between two ayat, is not worth showing. */
const BUFFERING_MS = 1000;
/** Often enough for the highlight to land on a short word. */
const POLL_MS = 100;

export type StreamStatus = 'playing' | 'buffering' | 'paused' | 'failed';

export interface StreamState {
  track: Track | undefined;
  status: StreamStatus;
}

interface Connection {
  opened: boolean;
  heard: boolean;
}

interface StreamHooks {
  /** Called once a track is first heard. */
  onHeard?: () => void;
  onEnded?: () => void;
}

export const isRunning = (status: StreamStatus): boolean => status === 'playing' || status === 'buffering';

/** Plays one track at a time, and turns errors and stalls into a failure that can be retried from the same place. */
export function createStream(output: MediaOutput, source: StreamSource, { onHeard, onEnded }: StreamHooks = {}) {
  const state = createStore<StreamState>(() => ({ track: undefined, status: 'paused' }));
  // Kept apart, so that progress redraws only what shows it. In seconds.
  const progress = createStore(() => ({ position: 0, duration: 0 }));
  // Answers and events that belong to any other connection are late, and are dropped.
  let connection: Connection | undefined;
  let failures = 0;
  let progressedAt = 0;
  let poll: ReturnType<typeof setInterval> | undefined;

  const isLive = () => state.getState().track?.kind === 'station';

  function setStatus(status: StreamStatus) {
    if (!isRunning(status)) {
      clearInterval(poll);
      poll = undefined;
    } else if (poll === undefined) {
      progressedAt = Date.now();
      poll = setInterval(observe, POLL_MS);
    }
    if (status !== state.getState().status) state.setState({ status });
  }

  function disconnect(status: 'paused' | 'failed') {
    connection = undefined;
    output.close();
    setStatus(status);
  }

  function fail(spareMirrors: number) {
    failures += 1;
    if (spareMirrors > 0 && isRunning(state.getState().status)) void connect(spareMirrors - 1);
    else disconnect('failed');
  }

  /** Compares clock times instead of counting ticks, since a locked Android phone stops timers. */
  function observe() {
    if (connection?.opened) {
      const { position, duration, paused } = output.read();
      const advanced = position > progress.getState().position;
      progress.setState({ position, duration });
      // The lock screen, a call or, on iOS, unplugged headphones pause and resume it without asking.
      if (paused) return setStatus('paused');
      if (advanced || poll === undefined) progressedAt = Date.now();
      if (advanced && !connection.heard) {
        connection.heard = true;
        onHeard?.();
      }
    }
    const waited = Date.now() - progressedAt;
    if (waited >= STALL_MS) fail(0);
    else setStatus(waited >= BUFFERING_MS ? 'buffering' : 'playing');
  }

  function handle(event: MediaEvent, spareMirrors: number) {
    if (event === 'changed') observe();
    else if (event === 'failed' || isLive()) fail(spareMirrors);
    else onEnded?.();
  }

  async function connect(spareMirrors: number) {
    const { track } = state.getState();
    if (!track) return;
    const own: Connection = { opened: false, heard: false };
    connection = own;
    const live = isLive();
    if (live) progress.setState({ position: 0 });
    try {
      const [url] = await Promise.all([source.resolve(streamIdOf(track, failures)), output.prepare()]);
      if (own !== connection) return;
      const media = { url, live, caption: captionOf(track), startAt: progress.getState().position };
      output.open(media, (event) => own === connection && handle(event, spareMirrors));
      own.opened = true;
    } catch {
      if (own === connection) fail(spareMirrors);
    }
  }

  function start() {
    const { track } = state.getState();
    if (!track) return;
    void connect(track.kind === 'station' ? track.station.mirrors.length - 1 : 0);
    progressedAt = Date.now();
    setStatus('playing');
  }

  return {
    state,
    progress,

    play(track: Track) {
      output.pause();
      failures = 0;
      progress.setState({ position: 0, duration: 0 });
      state.setState({ track });
      start();
    },

    pause() {
      if (!connection?.opened) return disconnect('paused');
      output.pause();
      setStatus('paused');
    },

    /** Also the retry after a failure. A station rejoins its broadcast instead of playing what it had kept. */
    resume() {
      if (!connection?.opened || isLive()) return start();
      output.play();
      setStatus('playing');
    },

    /** Notes a seek, which is where a retry starts and from when a stall is counted. */
    moveTo(position: number) {
      progress.setState({ position });
      progressedAt = Date.now();
    },

    /** Lets go of the file but keeps the track, ready to play again from its start. */
    rewind() {
      disconnect('paused');
      progress.setState({ position: 0 });
    },

    stop() {
      disconnect('paused');
      state.setState({ track: undefined });
    },
  };
}
