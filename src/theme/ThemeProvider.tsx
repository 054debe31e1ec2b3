import { createContext, type ReactNode, use, useEffect } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const lightTheme: Theme = { isDark: false, colors: lightColors };
const darkTheme: Theme = { isDark: true, colors: darkColors };
const ThemeContext = createContext(lightTheme);

interface ThemeProviderProps {
  appearance: 'system' | 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  // The keyboard, the pickers and the share sheet follow the native setting, not this context.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance]);

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
