import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Credentials } from '@tune-tracker/core/api/auth.ts';
import { useEffect, useState } from 'react';
import type { AppAdapters } from './adapters/app-adapters.ts';
import { CLOCK_OFFSET_FORMAT } from './api/server-clock.ts';
import { CREDENTIALS_FORMAT } from './features/account/account-state.ts';
import {
  DEFAULT_PREFERENCES,
  PREFERENCES_FORMAT,
  type Preferences,
} from './preferences/preferences.ts';
import { readStoredValue } from './storage/stored-value.ts';
import { loadFonts } from './theme/fonts.ts';

export interface StartupState {
  preferences: Preferences;
  credentials: Credentials | null;
  clockOffsetMs: number;
}

/** A part that fails to load is reported and takes its default, so that the app still opens. */
async function loadStartupState({ secureStorage, monitoring }: AppAdapters): Promise<StartupState> {
  function reportFailure(error: unknown): null {
    monitoring.captureError(error);
    return null;
  }

  const [preferences, credentials, clockOffsetMs] = await Promise.all([
    readStoredValue(AsyncStorage, PREFERENCES_FORMAT).catch(reportFailure),
    readStoredValue(secureStorage, CREDENTIALS_FORMAT).catch(reportFailure),
    readStoredValue(AsyncStorage, CLOCK_OFFSET_FORMAT).catch(reportFailure),
    loadFonts().catch(reportFailure),
  ]);
  return {
    preferences: preferences ?? DEFAULT_PREFERENCES,
    credentials,
    clockOffsetMs: clockOffsetMs ?? 0,
  };
}

/** Null until what the first frame needs has loaded. */
export function useStartupState(adapters: AppAdapters): StartupState | null {
  const [startupState, setStartupState] = useState<StartupState | null>(null);
  useEffect(() => {
    void loadStartupState(adapters).then(setStartupState);
  }, [adapters]);
  return startupState;
}
