import { randomUUID } from 'node:crypto';
import { expect } from '@jest/globals';
import { userEvent, waitFor } from '@testing-library/react-native';
import { QUERY_CACHE_KEY } from '@tune-tracker/mobile/api/query-cache-format.ts';
import { postMutation } from '../../dev/harness/night-client.ts';
import { addRegular, createSession } from '../support/factories/sessions.ts';
import { createUser } from '../support/factories/users.ts';
import { renderApp, type Phone } from './render-app.tsx';
import { startServer } from './start-server.ts';

export const OFFLINE_BANNER = 'Offline — entries will sync';

/** A server with the demo tunes, and a session whose regulars are `opener` and `coLogger`. */
export async function startSessionServer() {
  const server = await startServer();
  const { database } = server;
  const { id: sessionId } = await createSession(database);
  const opener = await createUser(database, { displayName: 'Aoife' });
  const coLogger = await createUser(database, { displayName: 'Seán' });
  for (const { id: userId } of [opener, coLogger]) {
    await addRegular(database, { sessionId, userId });
  }
  return { server, sessionId, opener, coLogger };
}

/** The same, with a night that `opener` has opened. */
export async function startNightServer() {
  const fixture = await startSessionServer();
  const { server, sessionId, opener } = fixture;
  const nightId = randomUUID();
  await postMutation(server, opener, { type: 'startNight', sessionId, nightId });

  async function openLiveLog(user) {
    const phone = await renderApp(server, { user, path: `/nights/${nightId}/live` });
    await phone.findByRole('heading', { name: 'Test Session' });
    return phone;
  }
  return { ...fixture, nightId, openLiveLog };
}

/** Opens Session detail, and waits until the phone has stored that `user` is a regular. */
export async function openSessionAsRegular({ server, sessionId }, user) {
  const phone = await renderApp(server, { user, path: `/sessions/${sessionId}` });
  await waitForCachedText(phone, '"isRegular":true');
  return phone;
}

export async function waitForCachedText(phone: Phone, text: string) {
  await waitFor(() => expect(phone.getStoredItems().get(QUERY_CACHE_KEY)).toContain(text));
}

/** Searches the open picker for a catalogue tune, and presses it. */
export async function pickTune(phone: Phone, name: string) {
  await phone.enterText('Search tunes', name);
  await userEvent.press(await phone.findByText(name));
}

export async function logTunes(phone: Phone, names: string[]) {
  for (const name of names) {
    await phone.pressControl('Add tune');
    await pickTune(phone, name);
  }
}

/** Logs `name` as text, which needs neither the server nor the offline library. */
export async function logTypedName(phone: Phone, name: string, button = 'Add tune') {
  await phone.pressControl(button);
  await phone.enterText('Search tunes', name);
  await phone.pressControl(/^Log as/);
}

export function listEntryNames(phone: Phone): string[] {
  const rows = phone.queryAllByLabelText(/, (Logged by|Waiting to sync|Not saved)/);
  return rows.map(({ props }) => props.accessibilityLabel.split(', ')[0]);
}
