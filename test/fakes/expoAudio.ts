// Stands in for expo-audio, which cannot be imported without a device. It records calls and plays nothing.
const preloaded = new Set<string>();

function fakePlayer() {
  let listener;
  const player = {
    currentTime: 0,
    duration: 0,
    paused: true,
    isBuffering: false,
    muted: false,
    get currentStatus() {
      return { currentTime: player.currentTime, duration: player.duration };
    },
    play: jest.fn(() => void (player.paused = false)),
    pause: jest.fn(() => void (player.paused = true)),
    replace: jest.fn(() => void Object.assign(player, { currentTime: 0, duration: 0 })),
    seekTo: jest.fn(async (seconds) => void (player.currentTime = seconds)),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
    clearLockScreenControls: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener: (_, added) => void (listener = added),
    removeAllListeners: () => void (listener = undefined),
    /** For tests: changes the player as the device would, and sends a status event. */
    report(changes, event = {}) {
      Object.assign(player, changes);
      listener?.({ error: null, didJustFinish: false, ...event });
    },
  };
  return player;
}

export const createAudioPlayer = jest.fn(fakePlayer);
export const setAudioModeAsync = jest.fn(async () => undefined);
export const preload = async (url) => void preloaded.add(url);
export const getPreloadedSources = async () => [...preloaded];
export const clearPreloadedSource = async (url) => void preloaded.delete(url);
export const clearAllPreloadedSources = async () => preloaded.clear();
