jest.mock('expo-sensors', () => jest.requireActual('@test/fakes/expoSensors'));

test.each([
  ['ios', -1],
  ['android', 1],
])('on %s, a phone lying on its back has its screen up', (os, z) => {
  jest.resetModules();
  jest.requireActual('react-native').Platform.OS = os;
  const { Accelerometer, Magnetometer } = jest.requireMock('expo-sensors');
  const listener = jest.fn();
  jest.requireActual('./compass').watchCompass(listener);

  const field = { x: 1, y: 30, z: -31 };
  Magnetometer.send(field);
  expect(listener).not.toHaveBeenCalled();
  Accelerometer.send({ x: 0, y: 0, z });
  Magnetometer.send(field);
  expect(listener).toHaveBeenCalledWith({ field, up: expect.objectContaining({ z: 1 }) });
});
