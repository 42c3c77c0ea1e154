import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AdaptersProvider } from './adapters/adapters-context.tsx';
import type { AppAdapters } from './adapters/app-adapters.ts';
import { ApiProvider } from './api/api-context.tsx';
import { QueryProvider } from './api/query-provider.tsx';
import { ErrorBoundary } from './components/error-boundary.tsx';
import { SheetProvider } from './components/sheet/sheet-host.tsx';
import { ToastHost } from './components/toast.tsx';
import { AccountProvider } from './features/account/account-context.tsx';
import { DeletedAccountEraser } from './features/account/deleted-account-eraser.tsx';
import { SignInSheet } from './features/account/sign-in/sign-in-sheet.tsx';
import { RepertoirePrefetcher } from './features/insights/repertoire-prefetcher.tsx';
import { ListenProvider } from './features/listen/listen-provider.tsx';
import { LiveLogProvider } from './features/live-log/live-log-provider.tsx';
import { TuneLibraryProvider } from './features/tune-library/tune-library-provider.tsx';
import { TunebookSyncWatcher } from './features/tunebook-sync/tunebook-sync-watcher.tsx';
import { UserTunesProvider } from './features/user-tunes/user-tunes-provider.tsx';
import { LocalizationProvider } from './i18n/localization-context.tsx';
import { RootNavigator } from './navigation/root-navigator.tsx';
import { PreferencesProvider } from './preferences/preferences-context.tsx';
import { ThemeProvider } from './theme/theme-context.tsx';
import { useStartupState } from './use-startup-state.ts';

function Features(): ReactElement {
  return (
    <SheetProvider>
      <UserTunesProvider>
        <TuneLibraryProvider>
          <LiveLogProvider>
            <ListenProvider>
              <RootNavigator />
              <SignInSheet />
              <ToastHost />
              <RepertoirePrefetcher />
              <TunebookSyncWatcher />
              <DeletedAccountEraser />
            </ListenProvider>
          </LiveLogProvider>
        </TuneLibraryProvider>
      </UserTunesProvider>
    </SheetProvider>
  );
}

interface AppProps {
  adapters: AppAdapters;
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
}

export function App({ adapters, apiUrl }: AppProps): ReactElement | null {
  const startupState = useStartupState(adapters);
  // The native splash screen stays until the first view is rendered.
  if (startupState === null) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AdaptersProvider adapters={adapters}>
        <PreferencesProvider initialPreferences={startupState.preferences}>
          <ThemeProvider>
            <LocalizationProvider>
              <AccountProvider initialCredentials={startupState.credentials}>
                <ApiProvider apiUrl={apiUrl} initialClockOffsetMs={startupState.clockOffsetMs}>
                  <QueryProvider>
                    <ErrorBoundary>
                      <Features />
                    </ErrorBoundary>
                  </QueryProvider>
                </ApiProvider>
              </AccountProvider>
            </LocalizationProvider>
          </ThemeProvider>
        </PreferencesProvider>
      </AdaptersProvider>
    </SafeAreaProvider>
  );
}
