import { randomUUID } from 'node:crypto';
import { getTuneEndpoint } from '@tune-tracker/core/api/tunes.ts';
import { getDemoTuneId } from '../../server/demo/seed-demo-catalog.ts';
import type { SceneContext, Scenes } from '../scene.ts';

const UNSAVED_SETTING_PATH = `/tunes/${randomUUID()}/settings/${randomUUID()}`;

async function openTune({ phone }: SceneContext, name: string): Promise<void> {
  await phone.launchApp(`/tunes/${getDemoTuneId(name)}`);
}

async function openFullScreen(context: SceneContext, name: string): Promise<void> {
  const { phone, formatMessage } = context;
  await openTune(context, name);
  await phone.pressControl(formatMessage('notation.fullScreen'));
  await phone.waitForControl(formatMessage('notation.larger'));
}

async function pauseInSecondBar({ phone, formatMessage }: SceneContext): Promise<void> {
  await phone.pressControl(formatMessage('notation.play'));
  await phone.pressControl(formatMessage('notation.playFromHere'), 'button', 1);
  await phone.pressControl(formatMessage('notation.pause'));
}

async function updateSettings(
  { server }: SceneContext,
  name: string,
  changes: { abc?: string; submittedBy?: string },
): Promise<void> {
  await server.database
    .updateTable('settings')
    .set(changes)
    .where('tuneId', '=', getDemoTuneId(name))
    .execute();
}

export const scenes: Scenes = {
  async paused(context) {
    await openTune(context, 'The Silver Spear');
    await pauseInSecondBar(context);
  },
  async transposed(context) {
    const { phone, formatMessage } = context;
    await updateSettings(context, 'The Kesh', { submittedBy: 'Sample Piper' });
    await openTune(context, 'The Kesh');
    await phone.pressControl(formatMessage('notation.nextSetting'));
    await phone.pressControl(formatMessage('notation.loop'));
    await phone.pressControl(formatMessage('notation.key', { tonic: 'G' }));
    await phone.pressControl('B♭, +3', 'radio');
    await phone.waitForText(formatMessage('notation.key', { tonic: 'B♭' }));
  },
  async 'speed-sheet'(context) {
    const { phone, formatMessage } = context;
    await openTune(context, 'Banish Misfortune');
    await phone.pressControl(formatMessage('notation.speed', { percent: 100 }));
    await phone.waitForText('125%');
  },
  async 'key-sheet'(context) {
    const { phone, formatMessage } = context;
    await openTune(context, 'The Butterfly');
    await phone.pressControl(formatMessage('notation.key', { tonic: 'E' }));
    await phone.waitForText(formatMessage('notation.writtenKey'));
  },
  async 'abc-text'(context) {
    await updateSettings(context, 'The Banshee', {
      abc: '|:G2GD EDEG|AGAB d222Bd|\neged BAGA|BAGE EDDE:|',
    });
    await openTune(context, 'The Banshee');
    await context.phone.waitForText(context.formatMessage('notation.cannotDraw'));
  },
  async 'too-large'(context) {
    await updateSettings(context, 'The Banshee', { abc: 'G2GD EDEG|AGAB d2Bd|\n'.repeat(150) });
    await openTune(context, 'The Banshee');
    await context.phone.waitForText(context.formatMessage('notation.tooLargeToDraw'));
  },
  async 'full-screen'(context) {
    await openFullScreen(context, 'The Boys of Bluehill');
    await pauseInSecondBar(context);
  },
  async 'full-screen-large'(context) {
    await openFullScreen(context, 'Sí Bheag, Sí Mhór');
    await context.phone.pressControl(context.formatMessage('notation.larger'));
  },
  async 'full-screen-landscape'(context) {
    await openFullScreen(context, 'The Kesh');
    await context.phone.rotateToLandscape();
    await pauseInSecondBar(context);
  },
  async 'full-screen-loading'({ phone, formatMessage }) {
    await phone.hangEndpoint(getTuneEndpoint);
    await phone.launchApp(UNSAVED_SETTING_PATH);
    await phone.waitForControl(formatMessage('common.loading'), 'progressbar');
  },
  async 'full-screen-error'({ phone, formatMessage }) {
    await phone.failEndpoint(getTuneEndpoint);
    await phone.launchApp(UNSAVED_SETTING_PATH);
    await phone.waitForText(formatMessage('common.loadFailed'));
  },
};
