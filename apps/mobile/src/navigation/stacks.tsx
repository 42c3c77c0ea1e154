import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactElement } from 'react';
import { AboutScreen } from '../features/account/about-screen.tsx';
import { LearnNextScreen } from '../features/insights/learn-next-screen.tsx';
import { NightDetailScreen } from '../features/live-log/night-detail-screen.tsx';
import { SessionDetailScreen } from '../features/sessions/session-detail-screen.tsx';
import { TunebookSyncScreen } from '../features/tunebook-sync/tunebook-sync-screen.tsx';
import { TuneDetailScreen } from '../features/tunes/tune-detail-screen.tsx';
import type { StackRoutes } from './routes.ts';

export const Stack = createNativeStackNavigator<StackRoutes>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  orientation: 'portrait_up',
};

/** A stack that starts at the first of `children`, and can push every detail screen. */
export function StackWithDetails({ children }: PropsWithChildren): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {children}
      <Stack.Screen name="TuneDetail" component={TuneDetailScreen} />
      <Stack.Screen name="TunebookSync" component={TunebookSyncScreen} />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <Stack.Screen name="NightDetail" component={NightDetailScreen} />
      <Stack.Screen name="LearnNext" component={LearnNextScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
