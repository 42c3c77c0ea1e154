import { randomUUID } from 'node:crypto';
import { getOpenNightEndpoint, listNightsEndpoint } from '@tune-tracker/core/api/nights.ts';
import { HOUR_MS } from '@tune-tracker/core/calendar/epoch-day.ts';
import { insertPresence } from '@tune-tracker/server/features/live-log/presence-repository.ts';
import { logDemoTune, postMutation } from '../../harness/night-client.ts';
import type { SignedInUser } from '../../harness/server-client.ts';
import { DEMO_PLAYERS } from '../../server/demo/demo-players.ts';
import { DEMO_SESSIONS } from '../../server/demo/demo-sessions.ts';
import { SCENE_TIME, type SceneContext } from '../scene.ts';

const params = { sessionId: DEMO_SESSIONS.anchor.id };

interface OpenNight {
  nightId: string;
  /** The current set. */
  setId: string;
  opener: SignedInUser;
  coLogger: SignedInUser;
}

/** Opens Live log on the Anchor's night, with a new current set and two other players present. */
export async function launchLiveLog(
  { phone, server, formatMessage }: SceneContext,
  viewer: 'opener' | 'coLogger' | 'guest' = 'opener',
): Promise<OpenNight> {
  const { night } = await server.callEndpoint(getOpenNightEndpoint, { params });
  if (night === null) throw new Error(`No open night: sessionId=${params.sessionId}`);
  const opener = await server.signInUser(DEMO_PLAYERS.aoife);
  const coLogger = await server.signInUser(DEMO_PLAYERS.sean);
  const target = { nightId: night.id, setId: randomUUID() };
  await logDemoTune(server, opener, { ...target, name: null });
  await logDemoTune(server, coLogger, { ...target, name: 'The Silver Spear' });
  for (const { id: userId } of [DEMO_PLAYERS.maire, DEMO_PLAYERS.tomas]) {
    const renewedAt = new Date(Date.parse(SCENE_TIME) + HOUR_MS);
    await insertPresence(
      server.database,
      { socketId: randomUUID(), nightId: night.id, userId },
      renewedAt,
    );
  }

  await phone.launchApp(`/nights/${night.id}/live`, { opener, coLogger, guest: undefined }[viewer]);
  await phone.waitForText(
    formatMessage('liveLog.participantCount', { count: viewer === 'guest' ? 2 : 3 }),
  );
  return { ...target, opener, coLogger };
}

export async function openPicker({ phone, formatMessage }: SceneContext): Promise<void> {
  await phone.pressControl(formatMessage('liveLog.addTune'));
  await phone.waitForText(formatMessage('liveLog.picker.recent'));
}

export async function logTuneByName(context: SceneContext, name: string): Promise<void> {
  const { phone, formatMessage } = context;
  await openPicker(context);
  await phone.enterText(formatMessage('liveLog.picker.search'), name);
  await phone.pressControl(new RegExp(`^${name}`), 'button', 0);
  await phone.waitForSheetToClose();
}

/** Logs a tune offline while the opener ends the night, so that the server rejects it. */
export async function launchRejectedEntry(context: SceneContext): Promise<void> {
  const { phone, server, formatMessage } = context;
  const { nightId, opener } = await launchLiveLog(context, 'coLogger');
  await openPicker(context);
  await phone.setNetworkState('offline');
  await postMutation(server, opener, { type: 'endNight', nightId, createdAt: SCENE_TIME });
  await phone.pressControl(formatMessage('music.unknownTune'));
  await phone.setNetworkState('online');
  await phone.waitForText(formatMessage('liveLog.sync.failedCount', { count: 1 }));
  await phone.waitForText(formatMessage('liveLog.viewNight'));
}

/** The path of Night detail for the Anchor's last closed night. */
export async function getLastNightPath({ server }: SceneContext): Promise<string> {
  const { nights } = await server.callEndpoint(listNightsEndpoint, { params, query: {} });
  const night = nights.find(({ closedAt }) => closedAt !== null);
  if (night === undefined) throw new Error(`No closed night: sessionId=${params.sessionId}`);
  return `/nights/${night.id}`;
}
