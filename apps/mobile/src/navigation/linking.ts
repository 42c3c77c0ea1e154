import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from './routes.ts';

export const LINK_PREFIX = 'tunetracker://';

/** Each `initialRouteName` puts a screen under the linked one, so that Back has a destination. */
export const LINKING: LinkingOptions<StackRoutes> = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          TunesTab: {
            initialRouteName: 'MyTunes',
            screens: {
              MyTunes: 'tunes',
              TuneDetail: 'tunes/:tuneId',
              TunebookSync: 'tunebook-sync',
              LearnNext: 'learn-next',
            },
          },
          SessionsTab: {
            initialRouteName: 'Sessions',
            screens: {
              Sessions: 'sessions',
              SessionDetail: 'sessions/:sessionId',
              NightDetail: 'nights/:nightId',
            },
          },
          ListenTab: { screens: { Listen: 'listen' } },
          MeTab: { initialRouteName: 'Me', screens: { Me: 'me', About: 'about' } },
        },
      },
      SessionEdit: 'edit-session',
      LiveLog: 'nights/:nightId/live',
      Notation: { path: 'tunes/:tuneId/settings/:settingId', parse: { semitones: Number } },
    },
  },
};
