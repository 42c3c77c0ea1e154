import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TuneStatus } from '@tune-tracker/core/api/user-tunes.ts';

/** Registered in every stack, so that each opens above the screen that links to it. */
type DetailRoutes = {
  TuneDetail: { tuneId: string; settingId?: string };
  TunebookSync: undefined;
  SessionDetail: { sessionId: string };
  NightDetail: { nightId: string };
  /** Without `sessionId`, it covers all of the user's sessions. */
  LearnNext: { sessionId?: string } | undefined;
  About: undefined;
};

type TabRootRoutes = {
  MyTunes: { status: TuneStatus } | undefined;
  Sessions: undefined;
  Listen: undefined;
  Me: undefined;
};

/** Registered in the root stack only, so that each covers the tab bar. */
type FullScreenRoutes = {
  Notation: { tuneId: string; settingId: string; semitones?: number };
  /** Without `sessionId`, it creates a session. */
  SessionEdit: { sessionId?: string } | undefined;
  LiveLog: { nightId: string };
  /** Listen, logging to `setId` or else to the night's current set. */
  ListenToLog: { nightId: string; setId?: string };
};

type TabStackParams = NavigatorScreenParams<TabRootRoutes & DetailRoutes> | undefined;

export type TabRoutes = Record<'TunesTab' | 'SessionsTab' | 'ListenTab' | 'MeTab', TabStackParams>;

export type StackRoutes = TabRootRoutes &
  DetailRoutes &
  FullScreenRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
