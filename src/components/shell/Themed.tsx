import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { settings } from '@/lib/settings/settings';
import { AppearanceContext } from '@/theme/appearance';
import { colorsFor } from '@/theme/colors';

/** Applies the chosen theme. It needs no provider above it, so the crash screen can use it too. */
export function Themed({ children }: { children: ReactNode }) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colors = useStore(settings.store, ({ value }) =>
    colorsFor(value.theme === 'system' ? system : value.theme, value.backgroundId),
  );
  const textScale = useStore(settings.store, ({ value }) => value.interfaceScale);
  const navigation = colors.scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <AppearanceContext value={{ colors, textScale }}>
      <ThemeProvider value={{ ...navigation, colors: { ...navigation.colors, background: colors.page } }}>
        <StatusBar style={colors.scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </AppearanceContext>
  );
}
