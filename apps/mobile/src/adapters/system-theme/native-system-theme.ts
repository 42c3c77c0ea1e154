import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { SystemTheme } from './system-theme.ts';

export const nativeSystemTheme: SystemTheme = {
  setColorScheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'auto' : theme),
  setBackgroundColor: setBackgroundColorAsync,
};
