import { randomUUID } from 'node:crypto';
import * as accounts from '@tune-tracker/core/api/accounts.ts';
import * as auth from '@tune-tracker/core/api/auth.ts';
import * as dataExport from '@tune-tracker/core/api/export.ts';
import { getHealthEndpoint } from '@tune-tracker/core/api/health.ts';
import * as insights from '@tune-tracker/core/api/insights.ts';
import {
  mutationSchema,
  postMutationEndpoint,
  type Mutation,
} from '@tune-tracker/core/api/live-log-mutations.ts';
import * as nights from '@tune-tracker/core/api/nights.ts';
import * as places from '@tune-tracker/core/api/places.ts';
import { matchTuneEndpoint } from '@tune-tracker/core/api/recognition.ts';
import * as sessions from '@tune-tracker/core/api/sessions.ts';
import * as library from '@tune-tracker/core/api/tune-library.ts';
import * as sync from '@tune-tracker/core/api/tunebook-sync.ts';
import * as tunes from '@tune-tracker/core/api/tunes.ts';
import * as userTunes from '@tune-tracker/core/api/user-tunes.ts';
import { defineSample, type SampleRequest, type SampleSubject } from './sample-request.ts';

const buildEmptyInput = () => ({});
const buildSessionInput = ({ sessionId }: SampleSubject) => ({ params: { sessionId }, query: {} });
const buildTuneInput = ({ tuneId }: SampleSubject) => ({ params: { tuneId } });
const buildSearchInput = ({ tuneQuery }: SampleSubject) => ({ query: { query: tuneQuery } });

/** The reads that the app's screens make. */
export const SCREEN_READS: SampleRequest[] = [
  defineSample(accounts.getAccountEndpoint, buildEmptyInput),
  defineSample(userTunes.listUserTunesEndpoint, buildEmptyInput),
  defineSample(tunes.searchTunesEndpoint, buildSearchInput),
  defineSample(tunes.getTuneEndpoint, buildTuneInput),
  defineSample(insights.getTuneStatisticsEndpoint, buildTuneInput),
  defineSample(insights.getPlayCountsEndpoint, buildEmptyInput),
  defineSample(insights.getLearnNextEndpoint, () => ({ query: {} })),
  defineSample(insights.listSessionTunesEndpoint, buildSessionInput),
  defineSample(insights.getRepertoireEndpoint, buildSessionInput),
  defineSample(insights.listCoverageEndpoint, ({ nearbySessionIds }) => ({
    query: { sessionIds: nearbySessionIds.join(',') },
  })),
  defineSample(sessions.searchSessionsEndpoint, ({ position }) => ({
    query: { ...position, radiusKm: 25 },
  })),
  defineSample(sessions.listOwnSessionsEndpoint, buildEmptyInput),
  defineSample(sessions.getSessionEndpoint, buildSessionInput),
  defineSample(sessions.listRegularsEndpoint, buildSessionInput),
  defineSample(nights.listNightsEndpoint, buildSessionInput),
  defineSample(nights.getOpenNightEndpoint, buildSessionInput),
  defineSample(nights.getNightEndpoint, ({ nightId }) => ({ params: { nightId } })),
  defineSample(places.searchPlacesEndpoint, ({ position, placeQuery }) => ({
    query: { ...position, query: placeQuery },
  })),
  defineSample(sync.getSyncStateEndpoint, buildEmptyInput),
];

/** The reads that a phone makes rarely, or in the background. */
export const OCCASIONAL_READS: SampleRequest[] = [
  defineSample(getHealthEndpoint, buildEmptyInput),
  defineSample(dataExport.listOwnEntriesEndpoint, () => ({ query: {} })),
  defineSample(dataExport.listOwnSettingsEndpoint, () => ({ query: {} })),
  defineSample(places.listTimeZonesEndpoint, buildEmptyInput),
  defineSample(places.proposeTimeZoneEndpoint, ({ position }) => ({ query: position })),
  defineSample(library.getPopularManifestEndpoint, () => ({ query: {} })),
  defineSample(library.getPersonalManifestEndpoint, () => ({ query: {} })),
  defineSample(library.downloadLibraryTunesEndpoint, ({ libraryTuneIds }) => ({
    body: {
      selections: libraryTuneIds.map((tuneId) => ({
        tuneId,
        settingLimit: 2,
        preferredSettingId: null,
      })),
    },
  })),
];

/** In an order in which one subject can make them all. */
const MUTATION_TYPES: Mutation['type'][] = [
  'leaveSession',
  'joinSession',
  'addSet',
  'removeSet',
  'addTune',
  'replaceTune',
  'removeTune',
  'endNight',
  'startNight',
];

function defineMutationSample(type: Mutation['type']): SampleRequest {
  return defineSample(
    postMutationEndpoint,
    (subject) => ({
      // The schema drops the fields that this type does not have.
      body: mutationSchema.parse({
        ...subject,
        ...(type === 'startNight' && { nightId: randomUUID() }),
        ...(type === 'addSet' && { setId: randomUUID() }),
        ...(type === 'removeSet' && { setId: subject.emptySetId }),
        ...(type === 'addTune' && { entryId: randomUUID() }),
        type,
        clientId: randomUUID(),
        createdAt: subject.now.toISOString(),
        typedName: 'The One After the Kesh',
      }),
    }),
    type,
  );
}

export const WRITES: SampleRequest[] = [
  defineSample(accounts.updateAccountEndpoint, () => ({
    body: { displayName: `Player ${randomUUID().slice(0, 8)}` },
  })),
  defineSample(userTunes.changeUserTunesEndpoint, ({ tuneId, now }) => ({
    body: {
      changes: [
        {
          type: 'setStatus',
          clientId: randomUUID(),
          createdAt: now.toISOString(),
          tuneId,
          status: 'learning',
          source: 'manual',
        } as const,
      ],
    },
  })),
  defineSample(sessions.saveSessionEndpoint, ({ sessionId, position }) => ({
    params: { sessionId },
    body: {
      ...position,
      name: 'Thursday Tunes',
      venueName: 'The Corner Bar',
      address: 'Main Street',
      description: 'All welcome',
      weekdays: [4],
      startTime: '21:30',
      timezone: 'Europe/Dublin',
      frequency: 'weekly' as const,
    },
  })),
  defineSample(sessions.setSessionArchivedEndpoint, ({ sessionId }) => ({
    params: { sessionId },
    body: { archived: false },
  })),
  defineSample(sessions.setDateCancelledEndpoint, ({ sessionId, upcomingDate }) => ({
    params: { sessionId, date: upcomingDate },
    body: { isCancelled: true },
  })),
  defineSample(sync.stopSyncEndpoint, buildEmptyInput),
  ...MUTATION_TYPES.map(defineMutationSample),
];

/** The writes that create or end a user's access. */
export const CREDENTIAL_WRITES: SampleRequest[] = [
  defineSample(auth.requestSignInCodeEndpoint, ({ email }) => ({ body: { email } })),
  defineSample(auth.signInEndpoint, ({ email, code }) => ({
    body: { email, code, displayName: 'New Player' },
  })),
  defineSample(auth.signOutEndpoint, buildEmptyInput),
  defineSample(accounts.deleteAccountEndpoint, buildEmptyInput),
];

export const MATCH_REQUEST = defineSample(matchTuneEndpoint, ({ features }) => ({
  body: features,
}));

export const ARCHIVE_REQUESTS: SampleRequest[] = [
  defineSample(tunes.searchArchiveEndpoint, buildSearchInput),
  defineSample(tunes.cacheArchiveTuneEndpoint, ({ archiveTuneId }) => ({
    params: { archiveTuneId },
  })),
  defineSample(sync.previewTunebookEndpoint, ({ memberId }) => ({ query: { memberId } })),
  defineSample(sync.startSyncEndpoint, ({ memberId }) => ({ body: { memberId } })),
];

/** One request for every route. A test fails when a route is missing. */
export const SAMPLE_REQUESTS: SampleRequest[] = [
  ...SCREEN_READS,
  ...OCCASIONAL_READS,
  ...WRITES,
  ...CREDENTIAL_WRITES,
  ...ARCHIVE_REQUESTS,
  MATCH_REQUEST,
];
