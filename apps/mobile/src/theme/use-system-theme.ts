import { useEffect } from 'react';
import { useAdapters } from '../adapters/adapters-context.tsx';
import { usePreferences } from '../preferences/preferences-context.tsx';
import { useTheme } from './theme-context.tsx';

/** Applies the theme that the user chose to what the system draws for the app. */
export function useSystemTheme(): void {
  const { systemTheme, monitoring } = useAdapters();
  const { theme } = usePreferences().preferences;
  const { background } = useTheme().colors;

  useEffect(() => systemTheme.setColorScheme(theme), [systemTheme, theme]);
  useEffect(() => {
    systemTheme.setBackgroundColor(background).catch(monitoring.captureError);
  }, [systemTheme, monitoring, background]);
}
