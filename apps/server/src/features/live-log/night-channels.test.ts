import { expect, test } from '@jest/globals';
import { createNight } from '../../../../../test/support/factories/nights.ts';
import { createSession } from '../../../../../test/support/factories/sessions.ts';
import { setUpTestDatabase } from '../../../../../test/support/test-database.ts';
import { systemClock } from '../../adapters/clock.ts';
import { HEARTBEAT_BATCH_NIGHT_COUNT, NightChannels } from './night-channels.ts';

const { database } = await setUpTestDatabase();

test('sendHeartbeats reaches each subscriber once when the nights exceed one batch', async () => {
  const channels = new NightChannels({ database, clock: systemClock });
  const { id: sessionId } = await createSession(database);
  const subscribedNightIds = [];
  const notifiedNightIds = [];
  while (subscribedNightIds.length <= HEARTBEAT_BATCH_NIGHT_COUNT) {
    const { id: nightId } = await createNight(database, { sessionId });
    const sendMessage = () => notifiedNightIds.push(nightId);
    channels.addSubscriber({ socketId: crypto.randomUUID(), nightId, sendMessage });
    subscribedNightIds.push(nightId);
  }

  await channels.sendHeartbeats();

  expect(notifiedNightIds.sort()).toEqual(subscribedNightIds.sort());
});
