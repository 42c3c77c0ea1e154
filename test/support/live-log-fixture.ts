import { randomUUID } from 'node:crypto';
import { addRegular, createSession } from './factories/sessions.ts';
import { createUser } from './factories/users.ts';

/** A Thursday at 21:30 in Dublin, when the factory's session starts. */
const START_TIME = '2027-01-07T21:30:00.000Z';

export function getTimeAfterStart(durationMs) {
  return new Date(Date.parse(START_TIME) + durationMs).toISOString();
}

/** Returns functions that send mutations to `testServer`, a result of setUpTestServer. */
export function createLiveLogClient({ database, clock, sendRequest }) {
  function postMutation(user, fields) {
    const body = { clientId: randomUUID(), createdAt: clock.getNow().toISOString(), ...fields };
    return sendRequest('POST', '/mutations', { user, body });
  }

  /** Sets the clock to START_TIME. `opener` and `regular` are regulars, and `visitor` is not. */
  async function createSessionFixture(overrides) {
    clock.setNow(START_TIME);
    const { id: sessionId } = await createSession(database, overrides);
    const [opener, regular, visitor] = await Promise.all(
      ['Opener', 'Regular', 'Visitor'].map((displayName) => createUser(database, { displayName })),
    );
    await addRegular(database, { sessionId, userId: opener.id });
    await addRegular(database, { sessionId, userId: regular.id });
    const startNight = (user, fields) =>
      postMutation(user, { type: 'startNight', sessionId, nightId: randomUUID(), ...fields });
    return { sessionId, opener, regular, visitor, startNight };
  }

  /** A night that `opener` opened at START_TIME. addTune defaults to an unknown tune in `setId`. */
  async function createOpenNightFixture() {
    const fixture = await createSessionFixture();
    const nightId = randomUUID();
    const setId = randomUUID();
    await fixture.startNight(fixture.opener, { nightId, createdAt: START_TIME });

    const mutateNight = (user, fields) => postMutation(user, { nightId, setId, ...fields });
    const addTune = (user, fields) =>
      mutateNight(user, {
        type: 'addTune',
        entryId: randomUUID(),
        tuneId: null,
        typedName: null,
        ...fields,
      });
    const getNight = async () => (await sendRequest('GET', `/nights/${nightId}`)).body;
    const listEntries = async () => (await getNight()).sets.flatMap(({ entries }) => entries);
    return { ...fixture, nightId, setId, mutateNight, addTune, getNight, listEntries };
  }

  return { postMutation, createSessionFixture, createOpenNightFixture };
}
