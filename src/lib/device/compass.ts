import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { Vector, WatchCompass } from './compassSource';

const INTERVAL_MS = 50;
// The share of each new sample, which evens out sensor noise and a trembling hand.
const SMOOTHING = 0.25;
// At rest, Android's accelerometer points up and iOS's points down.
const UPWARD = Platform.OS === 'ios' ? -1 : 1;

function smoothed(last: Vector | undefined, sample: Vector): Vector {
  const along = (axis: keyof Vector) => (last ? last[axis] + (sample[axis] - last[axis]) * SMOOTHING : sample[axis]);
  return { x: along('x'), y: along('y'), z: along('z') };
}

export const watchCompass: WatchCompass = (listener) => {
  let up: Vector | undefined;
  let field: Vector | undefined;
  Accelerometer.setUpdateInterval(INTERVAL_MS);
  Magnetometer.setUpdateInterval(INTERVAL_MS);
  const subscriptions = [
    Accelerometer.addListener(({ x, y, z }) => {
      up = smoothed(up, { x: x * UPWARD, y: y * UPWARD, z: z * UPWARD });
    }),
    Magnetometer.addListener((sample) => {
      field = smoothed(field, sample);
      if (up) listener({ field, up });
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
};
