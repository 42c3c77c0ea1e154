import { expect, test } from '@jest/globals';
import { createTune } from '../../../../../test/support/factories/tunes.ts';
import { createUser } from '../../../../../test/support/factories/users.ts';
import { setUpTestServer } from '../../../../../test/support/test-server.ts';

const { database, sendRequest } = await setUpTestServer({ seed: 'catalog' });

test('finds a tune that was added after the server started', async () => {
  const tune = await createTune(database, { name: 'The Late Arrival' });

  const { body } = await sendRequest('GET', '/tunes?query=late+arrival', {
    user: await createUser(database),
  });

  expect(body.tunes).toMatchObject([{ id: tune.id }]);
});

test('returns a tune with its settings in order', async () => {
  const tune = await createTune(database, { settings: [{ key: 'Edorian' }, { key: 'Adorian' }] });

  const { body } = await sendRequest('GET', `/tunes/${tune.id}`);

  expect(body).toMatchObject({
    key: 'Edorian',
    settings: [{ key: 'Edorian' }, { key: 'Adorian' }],
  });
});
