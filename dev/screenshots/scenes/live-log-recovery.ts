import { DEMO_SESSIONS } from '../../server/demo/demo-sessions.ts';
import type { SceneContext, Scenes } from '../scene.ts';
import { launchRejectedEntry } from './live-log-setup.ts';

async function launchRejectedStart({ phone, server, formatMessage }: SceneContext): Promise<void> {
  const sessionId = DEMO_SESSIONS.sundayTunes.id;
  await phone.launchApp(`/sessions/${sessionId}`, await server.signInUser());
  await phone.pressControl(formatMessage('liveLog.startTonight'));
  await phone.setNetworkState('offline');
  await phone.pressControl(formatMessage('liveLog.joinAndStart'));
  await phone.pressControl(formatMessage('liveLog.addTune'));
  await phone.pressControl(formatMessage('music.unknownTune'));
  await server.database
    .updateTable('sessions')
    .set({ archived: true })
    .where('id', '=', sessionId)
    .execute();
  await phone.setNetworkState('online');
  await phone.waitForText(formatMessage('liveLog.sync.failedCount', { count: 2 }));
}

async function reviewRejectedStart(context: SceneContext): Promise<void> {
  await launchRejectedStart(context);
  await context.phone.pressControl(context.formatMessage('liveLog.sync.review'));
  await context.phone.waitForText(context.formatMessage('liveLog.sync.discardFailed'));
}

export const scenes: Scenes = {
  async 'late-entry'(context) {
    const { phone, formatMessage } = context;
    await launchRejectedEntry(context);
    await phone.pressControl(new RegExp(formatMessage('errors.NIGHT_CLOSED')));
    await phone.waitForText(formatMessage('liveLog.sync.logToNewNight'));
  },
  'rejected-start': launchRejectedStart,
  'rejected-start-review': reviewRejectedStart,
  async 'discarded-start'(context) {
    const { phone, formatMessage } = context;
    const name = formatMessage('liveLog.mutation.startNight');
    await reviewRejectedStart(context);
    await phone.pressControl(formatMessage('liveLog.sync.discardNamed', { name }));
    await phone.waitForText(formatMessage('liveLog.sync.discarded', { count: 2 }));
    await phone.waitForSheetToClose();
  },
};
