import { randomInt, randomUUID } from 'node:crypto';
import { buildRequestPath } from '@tune-tracker/core/api/request-path.ts';
import { getDemoTuneId } from '../../dev/server/demo/seed-demo-catalog.ts';
import { DEMO_TUNES } from '../../dev/server/demo/tunes/demo-tunes.ts';
import { DEMO_MEMBER_ID } from '../../dev/server/fakes/archive/archive-content.ts';
import { createNight } from '../support/factories/nights.ts';
import { addRegular, createSession } from '../support/factories/sessions.ts';
import { createUser } from '../support/factories/users.ts';

/**
 * Creates a user for each role, and a SampleSubject. The owner created the session, opened the
 * night and logged its entry.
 */
export async function createRouteFixture({ database, clock, mailer, sendRequest }) {
  clock.setNow('2027-01-07T22:00:00Z');
  const now = clock.getNow();
  const [other, regular, owner] = await Promise.all(
    Array.from({ length: 3 }, () => createUser(database, { createdAt: now })),
  );
  const session = await createSession(database, { createdBy: owner.id });
  await addRegular(database, { sessionId: session.id, userId: owner.id });
  await addRegular(database, { sessionId: session.id, userId: regular.id });
  const tuneId = getDemoTuneId('The Kesh');
  const night = await createNight(database, {
    sessionId: session.id,
    status: 'open',
    date: '2027-01-07',
    openedBy: owner.id,
    sets: [[tuneId], []],
  });
  const email = `${randomUUID()}@example.com`;
  await sendRequest('POST', '/auth/code', {
    body: { email },
    remoteAddress: createRemoteAddress(),
  });

  const subject = {
    now,
    email,
    code: mailer.getLastCode(email),
    sessionId: session.id,
    nearbySessionIds: [session.id],
    position: { lat: 53.0417, lng: -9.3529 },
    upcomingDate: '2027-01-14',
    nightId: night.id,
    setId: night.sets[0].id,
    entryId: night.sets[0].entryIds[0],
    emptySetId: night.sets[1].id,
    tuneId,
    archiveTuneId: DEMO_TUNES[0].archiveTuneId,
    libraryTuneIds: [tuneId],
    tuneQuery: 'kincora',
    placeQuery: 'lisdoonvarna',
    memberId: DEMO_MEMBER_ID,
    features: { intervals: [0, 0, 0, 2, 2, -2, 0, 0, 0, 2, 3, 2, -2, 0, 5, -5] },
  };
  return { subject, users: { guest: undefined, other, regular, owner } };
}

/** Labels an injected request, so that the limits per IP address do not add up across tests. */
function createRemoteAddress() {
  return `127.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`;
}

export function sendEndpointRequest(
  { sendRequest },
  endpoint,
  input,
  user,
  remoteAddress = createRemoteAddress(),
) {
  return sendRequest(endpoint.method, buildRequestPath(endpoint, input), {
    user,
    body: input.body,
    remoteAddress,
  });
}
