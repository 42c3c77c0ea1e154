import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useAdapters } from '../adapters/adapters-context.tsx';
import { useRequiredContext } from '../hooks/use-required-context.ts';
import { writeStoredValue } from '../storage/stored-value.ts';
import { PREFERENCES_FORMAT, type Preferences } from './preferences.ts';

interface PreferencesValue {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

const PreferencesContext = createContext<PreferencesValue | null>(null);

interface PreferencesProviderProps {
  initialPreferences: Preferences;
  children: ReactNode;
}

export function PreferencesProvider({
  initialPreferences,
  children,
}: PreferencesProviderProps): ReactElement {
  const { monitoring } = useAdapters();
  const [preferences, setPreferences] = useState(initialPreferences);
  const value = useMemo<PreferencesValue>(
    () => ({
      preferences,
      updatePreferences(changes) {
        const updated = { ...preferences, ...changes };
        setPreferences(updated);
        writeStoredValue(AsyncStorage, PREFERENCES_FORMAT, updated).catch(monitoring.captureError);
      },
    }),
    [preferences, monitoring],
  );
  return <PreferencesContext value={value}>{children}</PreferencesContext>;
}

export function usePreferences(): PreferencesValue {
  return useRequiredContext(PreferencesContext, 'PreferencesProvider');
}
