import { randomUUID } from 'node:crypto';
import { postMutationEndpoint } from '@tune-tracker/core/api/live-log-mutations.ts';
import { getNightEndpoint } from '@tune-tracker/core/api/nights.ts';
import { postMutation } from '../../harness/night-client.ts';
import { DEMO_PLAYERS } from '../../server/demo/demo-players.ts';
import { DEMO_SESSIONS } from '../../server/demo/demo-sessions.ts';
import type { SceneContext, Scenes } from '../scene.ts';
import {
  getLastNightPath,
  launchLiveLog,
  launchRejectedEntry,
  logTuneByName,
  openPicker,
} from './live-log-setup.ts';

const FIRST_SET_TIME = '21:30';
const LONG_TYPED_NAME = 'The one Paddy got from the fiddler in Kilfenora last summer';

async function pressStartAsNewPlayer({
  phone,
  server,
  formatMessage,
}: SceneContext): Promise<void> {
  await phone.launchApp(`/sessions/${DEMO_SESSIONS.sundayTunes.id}`, await server.signInUser());
  await phone.pressControl(formatMessage('liveLog.startTonight'));
  await phone.waitForText(formatMessage('liveLog.regularsStartTitle'));
}

async function launchEmptyNight(context: SceneContext): Promise<void> {
  await pressStartAsNewPlayer(context);
  await context.phone.pressControl(context.formatMessage('liveLog.joinAndStart'));
  await context.phone.waitForText(context.formatMessage('liveLog.participantCount', { count: 1 }));
}

export const scenes: Scenes = {
  async open(context) {
    await launchLiveLog(context);
  },
  async offline(context) {
    await launchLiveLog(context);
    await logTuneByName(context, 'The Banshee');
    await context.phone.setNetworkState('offline');
    await logTuneByName(context, 'Drowsy Maggie');
    await context.phone.waitForText(context.formatMessage('liveLog.sync.offline'));
  },
  async guest(context) {
    await launchLiveLog(context, 'guest');
  },
  'join-and-start': pressStartAsNewPlayer,
  empty: launchEmptyNight,
  async 'empty-set'(context) {
    const { nightId, opener } = await launchLiveLog(context);
    await postMutation(context.server, opener, { type: 'addSet', nightId, setId: randomUUID() });
    await context.phone.waitForText(context.formatMessage('liveLog.emptySet'));
  },
  async 'scrolled-up'(context) {
    await launchLiveLog(context);
    await context.phone.scrollToText(FIRST_SET_TIME);
  },
  async picker(context) {
    await launchLiveLog(context);
    await openPicker(context);
  },
  async 'picker-empty'(context) {
    await launchEmptyNight(context);
    await context.phone.pressControl(context.formatMessage('liveLog.newSet'));
    await context.phone.waitForText(context.formatMessage('liveLog.picker.emptyTitle'));
  },
  async 'picker-search'(context) {
    await launchLiveLog(context);
    await openPicker(context);
    await context.phone.enterText(context.formatMessage('liveLog.picker.search'), 'Si');
    await context.phone.waitForText(context.formatMessage('liveLog.picker.inThisSet'));
  },
  async duplicate(context) {
    await launchLiveLog(context);
    await logTuneByName(context, 'The Silver Spear');
    await context.phone.waitForText(context.formatMessage('liveLog.duplicates.singleAction'));
  },
  async 'long-name'(context) {
    const { phone, formatMessage } = context;
    await launchLiveLog(context);
    await openPicker(context);
    await phone.enterText(formatMessage('liveLog.picker.search'), LONG_TYPED_NAME);
    await phone.pressControl(new RegExp(LONG_TYPED_NAME));
    await phone.waitForSheetToClose();
  },
  async 'entry-actions'(context) {
    await launchLiveLog(context, 'coLogger');
    await context.phone.pressControl(/^The Silver Spear/);
    await context.phone.waitForText(context.formatMessage('liveLog.changeTune'));
  },
  async menu(context) {
    await launchLiveLog(context);
    await context.phone.pressControl(context.formatMessage('common.moreActions'));
    await context.phone.waitForText(context.formatMessage('liveLog.endNight'));
  },
  async 'set-actions'(context) {
    const { phone, formatMessage } = context;
    await launchLiveLog(context);
    await phone.pressControl(new RegExp(`^${formatMessage('liveLog.setTitle', { number: 4 })}`));
    await phone.waitForText(formatMessage('liveLog.addToThisSet'));
  },
  async 'name-tune'(context) {
    await launchLiveLog(context);
    await context.phone.pressControl(new RegExp(context.formatMessage('liveLog.nameIt')));
    await context.phone.waitForText(context.formatMessage('liveLog.picker.nameTitle'));
  },
  async 'end-night'(context) {
    const { phone, formatMessage } = context;
    await launchLiveLog(context);
    await phone.pressControl(formatMessage('common.moreActions'));
    await phone.pressControl(formatMessage('liveLog.endNight'));
    await phone.waitForText(formatMessage('liveLog.endNightMessage'));
  },
  async 'closed-editable'(context) {
    const { phone, server, formatMessage } = context;
    const { nightId, opener } = await launchLiveLog(context);
    await postMutation(server, opener, { type: 'endNight', nightId });
    const date = context.formatDate('2027-01-14', 'short');
    await phone.waitForText(formatMessage('liveLog.editableUntil', { date }));
  },
  async 'sign-in-expired'(context) {
    const { phone, formatMessage } = context;
    await launchLiveLog(context);
    await phone.failEndpoint(postMutationEndpoint, 'UNAUTHENTICATED');
    await openPicker(context);
    await phone.pressControl(formatMessage('music.unknownTune'));
    await phone.waitForText(formatMessage('signIn.expiredReason'));
  },
  rejected: launchRejectedEntry,
  async unsynced(context) {
    await launchRejectedEntry(context);
    await context.phone.pressControl(context.formatMessage('liveLog.sync.review'));
    await context.phone.waitForText(context.formatMessage('liveLog.sync.title'));
  },
  async bar(context) {
    await launchLiveLog(context);
    await context.phone.pressControl(context.formatMessage('common.back'));
    await context.phone.waitForText(context.formatMessage('liveLog.backToLog'));
  },
  async 'night-detail'(context) {
    const { phone, server, formatMessage } = context;
    await server.database.deleteFrom('users').where('id', '=', DEMO_PLAYERS.maire.id).execute();
    await phone.launchApp(
      await getLastNightPath(context),
      await server.signInUser(DEMO_PLAYERS.aoife),
    );
    await phone.waitForText(formatMessage('common.formerMember'));
  },
  async 'night-loading'(context) {
    await context.phone.hangEndpoint(getNightEndpoint);
    await context.phone.launchApp(await getLastNightPath(context));
    await context.phone.waitForControl(context.formatMessage('common.loading'), 'progressbar');
  },
  async 'night-error'(context) {
    await context.phone.failEndpoint(getNightEndpoint);
    await context.phone.launchApp(await getLastNightPath(context));
    await context.phone.waitForText(context.formatMessage('common.loadFailed'));
  },
  async 'night-offline'(context) {
    const { phone, formatMessage } = context;
    await phone.launchApp(await getLastNightPath(context));
    await phone.waitForControl(DEMO_SESSIONS.anchor.name);
    await phone.setNetworkState('offline');
    await phone.waitForText(formatMessage('common.offlineCached'));
  },
  async 'night-not-found'({ phone, formatMessage }) {
    await phone.launchApp('/nights/malformed');
    await phone.waitForText(formatMessage('common.notFound'));
  },
  async 'night-refresh-failed'(context) {
    const { phone, formatMessage } = context;
    await launchRejectedEntry(context);
    await phone.failEndpoint(getNightEndpoint);
    await phone.pressControl(formatMessage('liveLog.viewNight'));
    await phone.waitForText(formatMessage('common.refreshFailed'));
  },
};
