import { postMutation } from '../../harness/night-client.ts';
import { DEMO_SESSIONS } from '../../server/demo/demo-sessions.ts';
import { SCENE_TIME, type SceneContext, type Scenes } from '../scene.ts';
import { launchLiveLog, openPicker } from './live-log-setup.ts';

async function launchRejectedStart({ phone, server, formatMessage }: SceneContext): Promise<void> {
  const sessionId = DEMO_SESSIONS.sundayTunes.id;
  await phone.launchApp(`/sessions/${sessionId}`, await server.signInUser());
  await phone.press(formatMessage('liveLog.startTonight'));
  await phone.setNetworkState('offline');
  await phone.press(formatMessage('liveLog.joinAndStart'));
  await phone.press(formatMessage('liveLog.addTune'));
  await phone.press(formatMessage('music.unknownTune'));
  await server.database
    .updateTable('sessions')
    .set({ archived: true })
    .where('id', '=', sessionId)
    .execute();
  await phone.setNetworkState('online');
  await phone.waitForText(formatMessage('liveLog.sync.failedCount', { count: 2 }));
}

export const scenes: Scenes = {
  async 'late-entry'(context) {
    const { phone, server, formatMessage } = context;
    const { nightId, opener } = await launchLiveLog(context, 'coLogger');
    await openPicker(context);
    await phone.setNetworkState('offline');
    await postMutation(server, opener, { type: 'endNight', nightId, createdAt: SCENE_TIME });
    await phone.press(formatMessage('music.unknownTune'));
    await phone.setNetworkState('online');
    await phone.waitForText(formatMessage('liveLog.viewNight'));
    await phone.press(new RegExp(formatMessage('errors.NIGHT_CLOSED')));
    await phone.waitForText(formatMessage('liveLog.sync.logToNewNight'));
  },
  'rejected-start': launchRejectedStart,
  async 'discarded-start'(context) {
    const { phone, formatMessage } = context;
    const name = formatMessage('liveLog.mutation.startNight');
    await launchRejectedStart(context);
    await phone.press(formatMessage('liveLog.sync.review'));
    await phone.press(formatMessage('liveLog.sync.discardNamed', { name }));
    await phone.waitForText(formatMessage('liveLog.sync.discarded', { count: 2 }));
    await phone.waitForSheetToClose();
  },
};
