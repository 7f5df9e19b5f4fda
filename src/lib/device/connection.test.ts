import { configure } from '@react-native-community/netinfo';
import './connection';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('NetInfo is told not to poll before anything can use it', () => {
  expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});
