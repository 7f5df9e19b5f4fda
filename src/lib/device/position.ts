import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { POSITION_LIMITS, type ReadPosition } from './positionSource';

// Android's balanced mode leaves GPS off, and so finds no traveller who is offline.
const ACCURACY = Platform.OS === 'android' ? Location.Accuracy.High : Location.Accuracy.Balanced;

function currentPosition(mayPrompt: boolean): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_LIMITS.timeout);
    void Location.getCurrentPositionAsync({ accuracy: ACCURACY, mayShowUserSettingsDialog: mayPrompt })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const readPosition: ReadPosition = async ({ mayPrompt }) => {
  const { granted } = await (mayPrompt
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!granted) return 'refused';

  const position =
    (await Location.getLastKnownPositionAsync({ maxAge: POSITION_LIMITS.maximumAge })) ??
    (await currentPosition(mayPrompt));
  return position ? { lat: position.coords.latitude, lon: position.coords.longitude } : 'unavailable';
};
