import { expect } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { getNightEndpoint } from '@tune-tracker/core/api/nights.ts';
import { matchTuneEndpoint } from '@tune-tracker/core/api/recognition.ts';
import { MAX_LISTEN_SECONDS } from '@tune-tracker/core/recognition/stop-rule.ts';
import { TuneLibrary } from '@tune-tracker/mobile/features/tune-library/tune-library.ts';
import { getDemoTuneId } from '../../dev/server/demo/seed-demo-catalog.ts';
import { createNight } from '../support/factories/nights.ts';
import { createSession } from '../support/factories/sessions.ts';
import { createTune } from '../support/factories/tunes.ts';
import { buildExactFeatures } from '../support/listen-audio.ts';
import { DEFAULT_SAMPLE_RATE_HZ, synthesizeTuneAudio } from '../support/synthesize-audio.ts';
import { renderApp } from './render-app.tsx';

/** Creates an open night with two sets: The Kesh, and then Cooley's. */
export async function createOpenNight(server) {
  const session = await createSession(server.database);
  return createNight(server.database, {
    sessionId: session.id,
    openedBy: session.createdBy,
    status: 'open',
    sets: [[getDemoTuneId('The Kesh')], [getDemoTuneId("Cooley's")]],
  });
}

/** Returns the phone of a new user who has joined `night`, on Live log. */
export async function joinNight(server, night) {
  const user = await server.signInUser();
  const phone = await renderApp(server, { user, path: `/nights/${night.id}/live` });
  await phone.findByRole('button', { name: 'Add tune' });
  return phone;
}

export async function openListenTab(phone) {
  await phone.pressControl('Back');
  await phone.pressControl('Listen', 'tab');
}

export async function waitForSavedLibrary(phone) {
  const library = new TuneLibrary(phone.adapters.sqlite);
  await waitFor(async () => expect(await library.readStatus()).not.toBeNull());
}

export function waitForRecording(phone) {
  return waitFor(() => expect(phone.adapters.microphone.isStreaming).toBe(true));
}

/** Plays `source` into the microphone until the app stops recording, or for `durationSeconds`. */
export async function playTune(phone, source, durationSeconds = MAX_LISTEN_SECONDS) {
  const samples = synthesizeTuneAudio(source, { durationSeconds });
  await waitForRecording(phone);
  await phone.adapters.microphone.emitSamples(samples, DEFAULT_SAMPLE_RATE_HZ);
}

export async function listenToTune(phone, source) {
  await phone.pressControl('Start listening');
  await playTune(phone, source);
}

/** Returns the tune names in each set that the server holds, with null for an unknown tune. */
export async function listLoggedNames(server, night) {
  const { sets } = await server.callEndpoint(getNightEndpoint, { params: { nightId: night.id } });
  return sets.map(({ entries }) => entries.map(({ tune }) => tune?.name ?? null));
}

/** Returns the server's candidates for `source`, once its index is ready. */
export async function matchSource(server, source) {
  const body = buildExactFeatures(source);
  return (await server.callEndpoint(matchTuneEndpoint, { body })).candidates;
}

/** Adds a tune to the catalogue, and waits until the server's index matches its last setting. */
export async function addMatchableTune(server, name, settings) {
  const { id } = await createTune(server.database, { name, settings });
  await waitFor(async () =>
    expect(await matchSource(server, settings.at(-1))).toContainEqual(
      expect.objectContaining({ tuneId: id }),
    ),
  );
}
