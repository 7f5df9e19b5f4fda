import { createAudioPlayer, getPreloadedSources } from 'expo-audio';
import { audioOutput } from './audioOutput';

function open(url, media = {}) {
  const notify = jest.fn();
  audioOutput.open({ url, caption: { title: url, artist: '' }, live: false, startAt: 0, ...media }, notify);
  return { notify, device: createAudioPlayer.mock.results.at(-1).value };
}

afterEach(() => audioOutput.close());

test('waiting for data is not a pause, though Android calls it one', () => {
  const { device } = open('a');
  device.report({ paused: true, isBuffering: true });
  expect(audioOutput.read().paused).toBe(false);
  audioOutput.pause();
  expect(audioOutput.read().paused).toBe(true);
});

test('a file that starts part of the way is silent until it has loaded and been sought', async () => {
  const { device } = open('a', { startAt: 42 });
  expect([audioOutput.read().position, device.muted, device.seekTo.mock.calls]).toEqual([42, true, []]);
  device.report({ duration: 600 });
  await Promise.resolve();
  expect([device.muted, device.seekTo.mock.calls]).toEqual([false, [[42, 0, 0]]]);
});

test('the end of the previous file, announced late, does not end the new one', () => {
  open('a').device.report({ currentTime: 9 });
  const { device, notify } = open('b');
  device.report({}, { didJustFinish: true });
  expect(notify.mock.calls).toEqual([['changed']]);
});

test('the lock screen is told when the radio takes over', () => {
  open('a');
  const { device } = open('b', { live: true });
  expect(device.setActiveForLockScreen.mock.calls.map(([, , options]) => options.isLiveStream)).toEqual([false, true]);
});

test('only the current and the next file are kept, and closing lets go of everything', async () => {
  for (const [current, next] of ['ab', 'bc', 'cd']) {
    open(current);
    await audioOutput.prefetch(next);
  }
  expect(await getPreloadedSources()).toEqual(['c', 'd']);

  const { device } = open('d');
  audioOutput.close();
  expect(await getPreloadedSources()).toEqual([]);
  expect(device.clearLockScreenControls).toHaveBeenCalled();
  expect(device.release).toHaveBeenCalled();
});
