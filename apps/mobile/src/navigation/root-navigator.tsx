import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement } from 'react';
import { useHasCrashed } from '../components/error-boundary.tsx';
import { SheetHost } from '../components/sheet/sheet-host.tsx';
import { ListenToLogScreen } from '../features/listen/listen-to-log-screen.tsx';
import { LiveLogScreen } from '../features/live-log/live-log-screen.tsx';
import { NotationScreen } from '../features/notation/notation-screen.tsx';
import { SessionEditScreen } from '../features/session-edit/session-edit-screen.tsx';
import { useTheme } from '../theme/theme-context.tsx';
import { useSystemTheme } from '../theme/use-system-theme.ts';
import { LINKING } from './linking.ts';
import { Stack, StackWithDetails } from './stacks.tsx';
import { TabNavigator } from './tab-navigator.tsx';

export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  useSystemTheme();
  // The link that launched the app may lead to the screen that crashed.
  const linking = useHasCrashed() ? { ...LINKING, getInitialURL: () => null } : LINKING;
  const navigationTheme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer theme={navigationTheme} linking={linking}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <SheetHost>
        <StackWithDetails>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="LiveLog" component={LiveLogScreen} />
          <Stack.Screen name="ListenToLog" component={ListenToLogScreen} />
          <Stack.Screen name="SessionEdit" component={SessionEditScreen} />
          <Stack.Screen
            name="Notation"
            component={NotationScreen}
            options={{ orientation: 'all' }}
          />
        </StackWithDetails>
      </SheetHost>
    </NavigationContainer>
  );
}
