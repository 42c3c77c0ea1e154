import { describe, expect, test } from '@jest/globals';
import { renderApp } from '../../../../test/app/render-app.tsx';
import { startServer } from '../../../../test/app/start-server.ts';
import { createNight } from '../../../../test/support/factories/nights.ts';
import { createSession } from '../../../../test/support/factories/sessions.ts';
import { createTune } from '../../../../test/support/factories/tunes.ts';

async function createLinkedNight(database) {
  const tune = await createTune(database, { name: 'Link Target' });
  const session = await createSession(database);
  return createNight(database, { sessionId: session.id, sets: [[tune.id]] });
}

describe.each([
  ['tunes', (database) => createTune(database, { name: 'Link Target' })],
  ['sessions', (database) => createSession(database, { name: 'Link Target' })],
  ['nights', createLinkedNight],
])('a link to /%s/:id', (collection, createTarget) => {
  test('launches the app at its target', async () => {
    const server = await startServer({ seed: 'none' });
    const { id } = await createTarget(server.database);

    const phone = await renderApp(server, { path: `/${collection}/${id}` });

    expect(await phone.findByText('Link Target')).toBeOnTheScreen();
  });

  test('opens its target in the running app', async () => {
    const server = await startServer({ seed: 'none' });
    const { id } = await createTarget(server.database);
    const phone = await renderApp(server);
    await phone.pressControl('Me', 'tab');

    await phone.openDeepLink(`/${collection}/${id}`);

    expect(await phone.findByText('Link Target')).toBeOnTheScreen();
  });

  test('says that a malformed id was not found', async () => {
    const server = await startServer({ seed: 'none' });

    const phone = await renderApp(server, { path: `/${collection}/not-a-uuid` });

    expect(await phone.findByText('Not found')).toBeOnTheScreen();
  });
});
