import { createStore } from 'zustand/vanilla';
import type { AudioOutput } from '@/lib/device/mediaOutput';
import { createStream } from './stream';
import { streamIdOf, type StreamSource } from './streamSource';
import { neighbour, successor, type Repeat, type Track } from './track';

/** A stream that moves on from track to track. */
export function createPlayer(output: AudioOutput, source: StreamSource) {
  const repeat = createStore<Repeat>(() => 'off');
  const stream = createStream(output, source, { onHeard: fetchAhead, onEnded: advance });
  let choices = 0;

  function upcoming(): Track | undefined {
    const { track } = stream.state.getState();
    return track && successor(track, repeat.getState());
  }

  function fetchAhead() {
    const next = upcoming();
    // A whole surah can be hundreds of megabytes, and is held in memory when fetched ahead.
    if (!next || next.kind === 'surah') return;
    source
      .resolve(streamIdOf(next))
      .then((url) => output.prefetch(url))
      // The file is asked for again at its turn, and a failure is reported then.
      .catch(() => undefined);
  }

  function advance() {
    const next = upcoming();
    if (next) stream.play(next);
    else stream.rewind();
  }

  function play(track: Track) {
    choices += 1;
    // A surah's file does not say where its ayat begin.
    if (track.kind === 'surah' && repeat.getState() === 'ayah') repeat.setState('off');
    stream.play(track);
  }

  return {
    state: stream.state,
    progress: stream.progress,
    repeat,
    play,
    pause: stream.pause,
    resume: stream.resume,

    seek(seconds: number) {
      const position = Math.max(0, Math.min(seconds, stream.progress.getState().duration));
      stream.moveTo(position);
      output.seek(position);
    },

    /** Plays a track that is still being looked up, unless another choice is made first. Says whether it did. */
    async playWhenFound(lookup: Promise<Track>): Promise<boolean> {
      const choice = (choices += 1);
      const track = await lookup;
      if (choice !== choices) return false;
      play(track);
      return true;
    },

    skip(step: -1 | 1) {
      const { track } = stream.state.getState();
      const target = track && neighbour(track, step);
      if (target) play(target);
    },

    setRepeat(mode: Repeat) {
      repeat.setState(mode);
      fetchAhead();
    },

    stop() {
      choices += 1;
      repeat.setState('off');
      stream.stop();
    },
  };
}
