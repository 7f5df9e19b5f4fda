import { POSITION_LIMITS, type ReadPosition } from './positionSource';

// expo-location's web module accepts a cached position of any age, and never times out.
export const readPosition: ReadPosition = async ({ mayPrompt }) => {
  if (!mayPrompt && (await navigator.permissions.query({ name: 'geolocation' })).state !== 'granted') return 'refused';
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'refused' : 'unavailable'),
      { timeout: POSITION_LIMITS.timeout },
    );
  });
};
