import { randomUUID } from 'node:crypto';
import { describe, expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { logDemoTune, postMutation } from '../../../../../dev/harness/night-client.ts';
import { getDemoTuneId } from '../../../../../dev/server/demo/seed-demo-catalog.ts';
import { registerCleanup } from '../../../../../test/app/cleanup.ts';
import {
  listEntryNames,
  logTunes,
  logTypedName,
  openSessionAsRegular,
  pickTune,
  startNightServer,
  startSessionServer,
} from '../../../../../test/app/live-log-phone.ts';
import { renderApp } from '../../../../../test/app/render-app.tsx';
import { createNight } from '../../../../../test/support/factories/nights.ts';

/** An open night with one set. Each of `entries` is [author's role, tune name]. */
async function startNightWithEntries(entries) {
  const fixture = await startNightServer();
  const target = { nightId: fixture.nightId, setId: randomUUID() };
  for (const [role, name] of entries) {
    await logDemoTune(fixture.server, fixture[role], { ...target, name });
  }
  const endNight = () =>
    postMutation(fixture.server, fixture.opener, { type: 'endNight', nightId: fixture.nightId });
  return { ...fixture, endNight };
}

describe('the button that opens Live log', () => {
  async function returnToForeground(phone) {
    await phone.setAppState('background');
    await phone.setAppState('active');
  }

  test('leads back to a night that was started offline, after Stop logging', async () => {
    const fixture = await startSessionServer();
    const phone = await openSessionAsRegular(fixture, fixture.opener);
    await phone.setNetworkState('offline');
    await phone.pressControl('Start tonight');
    await logTypedName(phone, 'Only tune');
    await phone.pressControl('More actions');
    await phone.pressControl(/^Stop logging/);

    await phone.pressControl(/ tonight$/);

    await phone.findByText('Add tune');
    expect(listEntryNames(phone)).toEqual(['Only tune']);
  });

  test('omits the cached participant count while offline', async () => {
    const { server, sessionId, opener, openLiveLog } = await startNightServer();
    const openerPhone = await openLiveLog(opener);
    await openerPhone.findByText(/^1 logging/);
    const phone = await renderApp(server, { path: `/sessions/${sessionId}` });
    await phone.findByText('Watch tonight · 1 logging');

    await phone.setNetworkState('offline');

    expect(await phone.findByText('Watch tonight')).toBeOnTheScreen();
  });

  test('does not repeat an interrupted offer to start when the other player’s night ends', async () => {
    const { server, sessionId, opener } = await startSessionServer();
    const nightId = randomUUID();
    const user = await server.signInUser();
    const phone = await renderApp(server, { user, path: `/sessions/${sessionId}` });
    await phone.pressControl('Start tonight');
    await phone.findByText('Regulars start the night');
    await postMutation(server, opener, { type: 'startNight', sessionId, nightId });
    await returnToForeground(phone);
    await phone.pressControl('Join tonight');

    await postMutation(server, opener, { type: 'endNight', nightId });

    await phone.findByText(/^This night ended at/, { includeHiddenElements: true });
    expect(phone.queryByText('Regulars start the night')).toBeNull();
  });
});

describe('Live log', () => {
  test('does not make the session’s screen under it refetch its nights', async () => {
    const fixture = await startNightServer();
    const phone = await openSessionAsRegular(fixture, fixture.opener);
    await phone.pressControl('Join tonight');
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    registerCleanup(() => fetchSpy.mockRestore());

    await logTypedName(phone, 'Only tune');

    const queueKey = `live-log-queue:${fixture.opener.id}`;
    await waitFor(() => expect(JSON.parse(phone.getStoredItems().get(queueKey)).value).toEqual([]));
    const urls = fetchSpy.mock.calls.map(([url]) => url);
    expect(urls.filter((url) => url.endsWith('/nights'))).toEqual([]);
  });

  test('logs the tune that is usually next in two taps', async () => {
    const { server, sessionId, opener, openLiveLog } = await startNightWithEntries([
      ['opener', 'The Kesh'],
    ]);
    await createNight(server.database, {
      sessionId,
      sets: Array(2).fill(['The Kesh', 'The Banshee'].map(getDemoTuneId)),
    });
    const phone = await openLiveLog(opener);

    await phone.pressControl('Add tune');
    await phone.pressControl(/^The Banshee.*2 times/);

    expect(await phone.findByLabelText(/^The Banshee, .*Logged by Aoife/)).toBeOnTheScreen();
  });

  test('Undo puts a removed entry back at its index', async () => {
    const { opener, openLiveLog } = await startNightWithEntries([
      ['opener', 'The Kesh'],
      ['coLogger', 'The Banshee'],
    ]);
    const phone = await openLiveLog(opener);
    await phone.pressControl(/^The Kesh/);
    await phone.pressControl('Remove');
    expect(listEntryNames(phone)).toEqual(['The Banshee']);

    await phone.pressControl('Undo');

    await phone.findByLabelText(/^The Kesh, .*Logged by Aoife/);
    expect(listEntryNames(phone)).toEqual(['The Kesh', 'The Banshee']);
  });

  test('offers no edit for another player’s entry', async () => {
    const { opener, openLiveLog } = await startNightWithEntries([['coLogger', 'The Kesh']]);
    const phone = await openLiveLog(opener);

    await phone.pressControl(/^The Kesh/);

    await phone.findByText('View tune');
    expect(phone.queryByText(/^(Remove|Change tune)$/)).toBeNull();
  });

  test('removes the later author’s duplicates from one prompt', async () => {
    const { coLogger, openLiveLog } = await startNightWithEntries([
      ['opener', 'The Kesh'],
      ['opener', 'The Banshee'],
      ['coLogger', 'The Kesh'],
      ['coLogger', 'The Banshee'],
    ]);
    const phone = await openLiveLog(coLogger);

    await phone.pressControl('Remove my duplicates');

    expect(listEntryNames(phone)).toEqual(['The Kesh', 'The Banshee']);
  });

  test('tells a watching guest that the night has ended', async () => {
    const { openLiveLog, endNight } = await startNightWithEntries([['opener', 'The Kesh']]);
    const phone = await openLiveLog();

    await endNight();

    expect(await phone.findByText(/^This night ended at/)).toBeOnTheScreen();
  });
});

describe('Night detail', () => {
  async function openClosedNight(role) {
    const fixture = await startNightWithEntries([
      ['opener', 'The Kesh'],
      ['coLogger', null],
    ]);
    await fixture.endNight();
    return renderApp(fixture.server, { user: fixture[role], path: `/nights/${fixture.nightId}` });
  }

  test('shares the night as plain text', async () => {
    const phone = await openClosedNight('coLogger');
    await phone.findByRole('button', { name: 'Test Session' });

    await phone.pressControl('Share');

    expect(phone.adapters.fileSharing.sharedTexts).toEqual([
      expect.stringMatching(/^Test Session · .+\n\nSet 1 · Jigs\nThe Kesh \(G\)\nUnknown tune$/),
    ]);
  });

  test('lets an author name their unknown tune after the close', async () => {
    const phone = await openClosedNight('coLogger');

    await phone.pressControl(/^Unknown tune.*Name it/);
    await pickTune(phone, 'The Banshee');

    expect(await phone.findByLabelText(/^The Banshee, .*Logged by Seán/)).toBeOnTheScreen();
  });

  test('lets the opener add a tune after the close', async () => {
    const phone = await openClosedNight('opener');

    await phone.pressControl('Edit this night');
    await logTunes(phone, ['The Banshee']);

    expect(await phone.findByLabelText(/^The Banshee, .*Logged by Aoife/)).toBeOnTheScreen();
  });
});
