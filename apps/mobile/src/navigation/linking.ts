import type { LinkingOptions } from '@react-navigation/native';
import { TRANSPOSITION_SEMITONES } from '@tune-tracker/core/notation/transposition.ts';
import { Linking } from 'react-native';
import type { StackRoutes } from './routes.ts';

export const LINK_PREFIX = 'tunetracker://';

function parseSemitones(text: string): number {
  return TRANSPOSITION_SEMITONES.find((semitones) => String(semitones) === text) ?? 0;
}

/** Each `initialRouteName` puts a screen under the linked one, so that Back has a destination. */
export const LINKING: LinkingOptions<StackRoutes> = {
  prefixes: [LINK_PREFIX],
  // The default has a 150 ms timeout, which can drop the link during a slow cold start.
  getInitialURL: () => Linking.getInitialURL(),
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
      Notation: { path: 'tunes/:tuneId/settings/:settingId', parse: { semitones: parseSemitones } },
    },
  },
};
