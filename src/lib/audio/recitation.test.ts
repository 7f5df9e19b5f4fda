import { act, renderHook } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { catalogue } from './catalogue';
import { player } from './player';
import { playFromAyah, useRecitedAyah } from './recitation';

const AYAT_AL_KURSI = 261;
const settle = () => act(() => jest.advanceTimersByTimeAsync(0));

async function recite(id) {
  playFromAyah(id);
  await settle();
  return createAudioPlayer.mock.results[0].value;
}

async function finishFile(device) {
  device.report({ currentTime: 9, duration: 9, paused: true }, { didJustFinish: true });
  await settle();
}

beforeAll(() => catalogue.load());
beforeEach(() => jest.useFakeTimers().clearAllMocks());
afterEach(() => act(player.stop));

test('acceptance 10: without a phone, the audio mode and the lock-screen calls allow background play', async () => {
  const device = await recite(AYAT_AL_KURSI);
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  expect(createAudioPlayer).toHaveBeenCalledWith(expect.stringMatching(/002255\.mp3$/), {
    keepAudioSessionActive: true,
  });

  // No timer runs from here on, as on a locked Android phone.
  await finishFile(device);
  expect(device.replace).toHaveBeenCalledWith(expect.stringMatching(/002256\.mp3$/));
  expect(device.paused).toBe(false);
  expect(device.setActiveForLockScreen.mock.calls).toEqual([
    [true, { title: 'البقرة، الآية ٢٥٥', artist: 'مشاري العفاسي' }, expect.objectContaining({ isLiveStream: false })],
  ]);
  expect(device.updateLockScreenMetadata).toHaveBeenCalledWith({ title: 'البقرة، الآية ٢٥٦', artist: 'مشاري العفاسي' });
});

test('the recited ayah redraws its users when it changes, and never on progress', async () => {
  const seen = [];
  renderHook(() => seen.push(useRecitedAyah()));
  const device = await recite(AYAT_AL_KURSI);
  for (const currentTime of [1, 2, 3]) act(() => device.report({ currentTime, duration: 9 }));
  await act(() => finishFile(device));
  act(player.stop);
  expect(seen).toEqual([undefined, 261, 262, undefined]);
});
