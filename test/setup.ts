import fc from 'fast-check';

fc.configureGlobal({ seed: 1448 });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-audio', () => jest.requireActual('./fakes/expoAudio'));
