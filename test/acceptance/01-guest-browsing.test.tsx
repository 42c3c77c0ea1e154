import { expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { getDemoTuneId } from '../../dev/server/demo/seed-demo-catalog.ts';
import { listEntryNames, startSessionServer } from '../app/live-log-phone.ts';
import { renderApp } from '../app/render-app.tsx';
import { createNight } from '../support/factories/nights.ts';

test('acceptance 1: a guest opens Sessions, a session and a night without signing in', async () => {
  const { server, sessionId } = await startSessionServer();
  const tuneNames = ['The Kesh', 'The Banshee'];
  await createNight(server.database, {
    sessionId,
    date: '2026-12-17',
    sets: [tuneNames.map(getDemoTuneId)],
  });
  const phone = await renderApp(server);

  await phone.pressControl('Sessions', 'tab');
  await phone.pressControl('Use my location');
  await phone.pressControl(/^Test Session/);
  await phone.pressControl('Nights', 'tab');
  await phone.pressControl(/^Thursday 17 December 2026/);

  await waitFor(() => expect(listEntryNames(phone)).toEqual(tuneNames));
  expect(phone.queryByLabelText('Email address')).toBeNull();
});
