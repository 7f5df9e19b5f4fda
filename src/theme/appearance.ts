import { createContext, useContext } from 'react';
import { colorsFor, type Colors } from './colors';

interface Appearance {
  colors: Colors;
  textScale: number;
}

export const AppearanceContext = createContext<Appearance>({ colors: colorsFor('light', 'parchment'), textScale: 1 });

export const useAppearance = (): Appearance => useContext(AppearanceContext);

export const useTheme = (): Colors => useContext(AppearanceContext).colors;
