import { loadAsync } from 'expo-font';

/** Loads a font while text is already on screen. */
export const addFont = (family: string, file: number): Promise<void> => loadAsync({ [family]: file });
