import { expect, test } from '@jest/globals';
import { renderApp } from '../app/render-app.tsx';
import { startServer } from '../app/start-server.ts';

async function createThursdaySession() {
  const server = await startServer({ seed: 'none', now: '2027-01-07T20:00:00Z' });
  const phone = await renderApp(server, { user: await server.signInUser(), path: '/sessions' });
  await phone.pressControl('Add a session');
  await phone.enterText('Name', 'Thursday Tunes');
  await phone.pressControl(/^Venue:/);
  await phone.enterText('Pub, hall or town', 'pipers');
  await phone.pressControl(/^The Piper’s Rest/);
  await phone.pressControl('Thursday', 'checkbox');
  await phone.enterText('Start time', '21:30');
  await phone.findByText('Europe / Dublin');
  await phone.pressControl('Add session');
  await phone.findByText('Directions');
  return { server, phone };
}

test('acceptance 7: on Thursday at 20:00, a Thursday 21:30 session is today', async () => {
  const { phone } = await createThursdaySession();

  expect(await phone.findByText(/^Next: today at 21:30/)).toBeOnTheScreen();
});

test('acceptance 7: on Friday at 02:00, it is the following Thursday', async () => {
  const { server, phone } = await createThursdaySession();

  await phone.setAppState('background');
  await server.setTime('2027-01-08T02:00:00Z');
  await phone.setAppState('active');

  expect(await phone.findByText(/^Next: Thu 14 Jan at 21:30/)).toBeOnTheScreen();
});
