import type { AudioOutput } from '@/lib/device/mediaOutput';

/** An output that plays nothing. A test says what the device does, through `report`. */
export function fakeOutput() {
  let notify;
  const output = {
    opened: [],
    prefetched: [],
    reading: { position: 0, duration: 0, paused: true },
    closed: true,
    prepare: async () => undefined,
    open(media, listener) {
      output.opened.push({ ...media, notify: listener });
      Object.assign(output, { closed: false, reading: { position: media.startAt, duration: 0, paused: false } });
      notify = listener;
    },
    read: () => output.reading,
    play: () => void (output.reading.paused = false),
    pause: () => void (output.reading.paused = true),
    seek: (seconds) => void (output.reading.position = seconds),
    prefetch: async (url) => void output.prefetched.push(url),
    close: () => void (output.closed = true),
    report(event, reading = {}) {
      Object.assign(output.reading, reading);
      notify(event);
    },
  };
  return output satisfies AudioOutput;
}

/** Answers with the id itself, unless `answers` has another answer for it, such as a promise that hangs or rejects. */
export const fakeSource = (answers = {}) => ({ resolve: async (id) => (id in answers ? answers[id]() : id) });

export const reciter = {
  id: 'r',
  name: 'قارئ',
  style: 'murattal',
  riwaya: 'hafs',
  surahFolder: 's/',
  ayahFolder: 'a/',
};
export const station = { id: 's', name: 'إذاعة', topic: 'quran', mirrors: ['first', 'second'] };
