import { matchTuneEndpoint } from '@tune-tracker/core/api/recognition.ts';
import { downloadLibraryTunesEndpoint } from '@tune-tracker/core/api/tune-library.ts';
import type { AbcSource } from '@tune-tracker/core/tunes/abc-source.ts';
import { sendNotification } from '@tune-tracker/server/database/notifications.ts';
import { saveTunes } from '@tune-tracker/server/features/tunes/save-tunes.ts';
import {
  buildExactFeatures,
  getDemoSource,
  UNCATALOGUED_SOURCE,
} from '../../../test/support/listen-audio.ts';
import {
  DEFAULT_SAMPLE_RATE_HZ,
  synthesizeTuneAudio,
} from '../../../test/support/synthesize-audio.ts';
import { waitUntil } from '../../../test/support/wait-until.ts';
import { DEMO_PLAYER } from '../../server/demo/demo-players.ts';
import { DEMO_SESSIONS } from '../../server/demo/demo-sessions.ts';
import { convertToCatalogTune } from '../../server/demo/seed-demo-catalog.ts';
import type { SceneContext, Scenes } from '../scene.ts';

const TUNE_NAME = 'The Silver Spear';
const TUNE_SOURCE = getDemoSource(TUNE_NAME);
const LONG_TUNE_NAME = 'The Humours of the New Road to Ballyvaughan';
const FAST_SPEED = 10;
const SLOW_SPEED = 0.1;

async function waitUntilMatchable(
  { server }: SceneContext,
  name: string,
  source: AbcSource,
): Promise<void> {
  const body = buildExactFeatures(source);
  await waitUntil(async () => {
    const { candidates } = await server.callEndpoint(matchTuneEndpoint, { body });
    return candidates.some(({ tune }) => tune.name === name);
  });
}

async function setAudio({ phone }: SceneContext, source: AbcSource, speed: number): Promise<void> {
  const samples = synthesizeTuneAudio(source);
  await phone.updateDevice({ audio: { samples, sampleRate: DEFAULT_SAMPLE_RATE_HZ, speed } });
}

async function startListening(
  context: SceneContext,
  source: AbcSource,
  speed = FAST_SPEED,
): Promise<void> {
  await setAudio(context, source, speed);
  await context.phone.pressControl(context.formatMessage('listen.start'));
}

async function addCatalogTune(
  context: SceneContext,
  name: string,
  source: AbcSource,
): Promise<void> {
  const { database } = context.server;
  const settings = [{ archiveSettingId: 1, ...source }];
  const tune = {
    archiveTuneId: 1,
    name,
    aliases: [],
    meter: source.meter,
    popularity: 0,
    settings,
  };
  await saveTunes(database, [convertToCatalogTune({ ...tune, type: 'reel' })]);
  await sendNotification(database, 'catalog_changed');
  await waitUntilMatchable(context, name, source);
}

/** Starts on My Tunes, where a row's opening bars show that the tune library has been saved. */
async function joinTonight(context: SceneContext): Promise<void> {
  const { phone, server, formatMessage } = context;
  await waitUntilMatchable(context, TUNE_NAME, TUNE_SOURCE);
  await phone.launchApp('/tunes', await server.signInUser({ email: DEMO_PLAYER.email }));
  await phone.waitForOpeningBars();
  await phone.pressControl(formatMessage('common.tabs.sessions'), 'tab');
  await phone.pressControl(new RegExp(DEMO_SESSIONS.anchor.name));
  await phone.pressControl(new RegExp(formatMessage('liveLog.joinTonight')));
}

async function openTabInNight(context: SceneContext): Promise<void> {
  await joinTonight(context);
  await context.phone.pressControl(context.formatMessage('common.back'));
  await context.phone.pressControl(context.formatMessage('common.tabs.listen'), 'tab');
}

async function matchInNight(context: SceneContext): Promise<void> {
  await openTabInNight(context);
  await startListening(context, TUNE_SOURCE);
  await context.phone.waitForText(context.formatMessage('listen.bestMatch'));
}

async function matchTwoTunes(context: SceneContext): Promise<void> {
  await addCatalogTune(context, LONG_TUNE_NAME, TUNE_SOURCE);
  await matchInNight(context);
}

async function matchAsGuest(context: SceneContext): Promise<void> {
  await waitUntilMatchable(context, TUNE_NAME, TUNE_SOURCE);
  await context.phone.launchApp('/listen');
  await startListening(context, TUNE_SOURCE);
  await context.phone.waitForText(TUNE_NAME);
}

async function failToMatchOffline(context: SceneContext): Promise<void> {
  await openTabInNight(context);
  await context.phone.setNetworkState('offline');
  await addCatalogTune(context, 'The Road to Fanore', UNCATALOGUED_SOURCE);
  await startListening(context, UNCATALOGUED_SOURCE);
  await context.phone.waitForText(context.formatMessage('listen.noSavedMatch.message'));
}

async function recordInRealTime(context: SceneContext): Promise<void> {
  await context.phone.hangEndpoint(downloadLibraryTunesEndpoint);
  await context.phone.hangEndpoint(matchTuneEndpoint);
  await context.phone.launchApp('/listen');
  await startListening(context, TUNE_SOURCE, 1);
  await context.phone.waitForText(/0:0[5-9]/);
}

export const scenes: Scenes = {
  async idle({ phone, formatMessage }) {
    await phone.launchApp('/listen');
    await phone.waitForText(formatMessage('listen.tapToListen'));
  },
  async 'idle-offline'(context) {
    const { phone, formatMessage } = context;
    await addCatalogTune(context, LONG_TUNE_NAME, UNCATALOGUED_SOURCE);
    await openTabInNight(context);
    await startListening(context, UNCATALOGUED_SOURCE);
    await phone.waitForText(LONG_TUNE_NAME);
    await phone.setNetworkState('offline');
    await setAudio(context, TUNE_SOURCE, SLOW_SPEED);
    await phone.pressControl(formatMessage('listen.again'));
    await phone.waitForText(formatMessage('listen.recording.title'));
    await phone.pressControl(formatMessage('listen.stop'));
    await phone.waitForText(formatMessage('listen.idleOffline'));
  },
  recording: recordInRealTime,
  async identifying(context) {
    await recordInRealTime(context);
    await context.phone.pressControl(context.formatMessage('listen.stop'));
    await context.phone.waitForText(context.formatMessage('listen.identifying.title'));
  },
  match: matchInNight,
  'match-guest': matchAsGuest,
  async 'match-logged'(context) {
    await matchInNight(context);
    await context.phone.pressControl(context.formatMessage('listen.logToTonight'));
    await context.phone.waitForText(context.formatMessage('listen.logged', { name: TUNE_NAME }));
  },
  'match-several': matchTwoTunes,
  async 'match-other-candidate'(context) {
    const { phone, formatMessage } = context;
    await matchTwoTunes(context);
    await phone.pressControl(formatMessage('listen.logToTonight'));
    await phone.scrollToText(formatMessage('listen.logInstead'));
  },
  async 'match-offline'(context) {
    await openTabInNight(context);
    await context.phone.setNetworkState('offline');
    await startListening(context, TUNE_SOURCE);
    await context.phone.waitForText(context.formatMessage('listen.savedTunesOnly'));
  },
  async shortcut(context) {
    await joinTonight(context);
    await setAudio(context, TUNE_SOURCE, FAST_SPEED);
    await context.phone.pressControl(context.formatMessage('liveLog.listen'));
    await context.phone.waitForText(context.formatMessage('listen.bestMatch'));
  },
  async 'no-match'(context) {
    await openTabInNight(context);
    await startListening(context, UNCATALOGUED_SOURCE);
    await context.phone.waitForText(context.formatMessage('listen.noMatch.message'));
  },
  'no-match-offline': failToMatchOffline,
  async 'name-offer'(context) {
    await failToMatchOffline(context);
    await context.phone.pressControl(context.formatMessage('listen.logAsUnknown'));
    await context.phone.setNetworkState('online');
    await context.phone.waitForText(context.formatMessage('listen.nameOffer.accept'));
  },
  async unreachable(context) {
    await context.phone.hangEndpoint(downloadLibraryTunesEndpoint);
    await context.phone.failEndpoint(matchTuneEndpoint, 'OVERLOADED');
    await context.phone.launchApp('/listen');
    await startListening(context, TUNE_SOURCE);
    await context.phone.waitForText(context.formatMessage('listen.unreachable.title'));
  },
  async 'permission-denied'({ phone, formatMessage }) {
    await phone.updateDevice({ microphonePermission: 'blocked' });
    await phone.launchApp('/listen');
    await phone.pressControl(formatMessage('listen.start'));
    await phone.waitForText(formatMessage('common.openSettings'));
  },
  async 'too-quiet'({ phone, formatMessage }) {
    const audio = {
      samples: new Float32Array(1),
      sampleRate: DEFAULT_SAMPLE_RATE_HZ,
      speed: FAST_SPEED,
    };
    await phone.updateDevice({ audio });
    await phone.launchApp('/listen');
    await phone.pressControl(formatMessage('listen.start'));
    await phone.waitForText(formatMessage('listen.tooQuiet.title'));
  },
  async interrupted(context) {
    await recordInRealTime(context);
    await setAudio(context, TUNE_SOURCE, 0);
    await context.phone.waitForText(context.formatMessage('listen.interrupted.title'));
  },
  async recent(context) {
    const { phone, formatMessage } = context;
    await matchAsGuest(context);
    for (const name of ['The Kesh', 'The Butterfly']) {
      await setAudio(context, getDemoSource(name), FAST_SPEED);
      await phone.pressControl(formatMessage('listen.again'));
      await phone.waitForText(name);
    }
    await phone.pressControl(formatMessage('listen.recent.title'));
    await phone.waitForText(TUNE_NAME);
  },
  async 'recent-clear'(context) {
    const { phone, formatMessage } = context;
    await matchAsGuest(context);
    await phone.pressControl(formatMessage('listen.recent.title'));
    await phone.pressControl(formatMessage('listen.recent.clear'));
    await phone.waitForText(formatMessage('listen.recent.clearMessage'));
  },
  async 'microphone-busy'({ phone, formatMessage }) {
    await phone.updateDevice({ isMicrophoneBusy: true });
    await phone.launchApp('/listen');
    await phone.pressControl(formatMessage('listen.start'));
    await phone.waitForText(formatMessage('listen.microphoneUnavailable.title'));
  },
};
