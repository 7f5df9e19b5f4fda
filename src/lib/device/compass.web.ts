import type { WatchCompass } from './compassSource';

export const watchCompass: WatchCompass = (listener) => {
  function onOrientation({ alpha }: DeviceOrientationEvent) {
    // Alpha runs anticlockwise, and is null on a device without the sensors.
    if (alpha !== null) listener({ magneticHeading: 360 - alpha });
  }
  window.addEventListener('deviceorientationabsolute', onOrientation);
  return () => window.removeEventListener('deviceorientationabsolute', onOrientation);
};
