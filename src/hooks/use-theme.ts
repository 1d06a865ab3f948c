import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { type Theme, THEMES } from '@/constants/theme';

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns the theme of the phone's setting, ignoring the user's preference. */
export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}
