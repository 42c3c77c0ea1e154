import {
  getSyncStateEndpoint,
  previewTunebookEndpoint,
} from '@tune-tracker/core/api/tunebook-sync.ts';
import type { SyncRow } from '@tune-tracker/server/features/tunebook-sync/sync-repository.ts';
import {
  COLLECTOR_MEMBER_ID,
  DEMO_MEMBER_ID,
  EMPTY_MEMBER_ID,
} from '../../server/fakes/archive/archive-content.ts';
import type { SceneContext, Scenes } from '../scene.ts';

const PATH = '/tunebook-sync';

async function findTunebook(
  { phone, formatMessage }: SceneContext,
  memberId: number,
): Promise<void> {
  await phone.enterText(formatMessage('tunebookSync.memberIdLabel'), String(memberId));
  await phone.pressControl(formatMessage('tunebookSync.findTunebook'));
}

async function launchAndFindTunebook(context: SceneContext, memberId: number): Promise<void> {
  await context.phone.launchApp(PATH, await context.server.signInUser());
  await findTunebook(context, memberId);
}

/** The row has no job, so the sync stays in the given state. */
async function launchWithSync(context: SceneContext, values: Partial<SyncRow>): Promise<void> {
  const { phone, server, formatMessage } = context;
  const user = await server.signInUser();
  await server.database
    .insertInto('tunebookSyncs')
    .values({
      userId: user.id,
      memberId: COLLECTOR_MEMBER_ID,
      status: 'known',
      tuneCount: 640,
      addedCount: 226,
      existingCount: 24,
      ...values,
    })
    .execute();
  await phone.launchApp(PATH, user);
  await phone.waitForText(formatMessage('tunebookSync.viewTunes'));
}

export const scenes: Scenes = {
  async form({ phone, formatMessage }) {
    await phone.launchApp(PATH);
    await phone.waitForText(formatMessage('tunebookSync.introTitle'));
  },
  async 'form-invalid'({ phone, formatMessage }) {
    await phone.launchApp(PATH);
    await phone.pressControl(formatMessage('tunebookSync.findTunebook'));
    await phone.waitForText(formatMessage('tunebookSync.memberIdInvalid'));
  },
  async loading({ phone, server, formatMessage }) {
    await phone.hangEndpoint(getSyncStateEndpoint);
    await phone.launchApp(PATH, await server.signInUser());
    await phone.waitForText(formatMessage('tunebookSync.title'));
  },
  async error({ phone, server, formatMessage }) {
    await phone.failEndpoint(getSyncStateEndpoint);
    await phone.launchApp(PATH, await server.signInUser());
    await phone.waitForText(formatMessage('common.loadFailed'));
  },
  async finding(context) {
    await context.phone.hangEndpoint(previewTunebookEndpoint);
    await launchAndFindTunebook(context, DEMO_MEMBER_ID);
  },
  async 'unknown-member'(context) {
    await launchAndFindTunebook(context, 40412);
    await context.phone.waitForText(context.formatMessage('errors.TUNEBOOK_NOT_FOUND'));
  },
  async 'archive-unavailable'(context) {
    context.server.archive.setFault({ statusCode: 503 });
    await launchAndFindTunebook(context, DEMO_MEMBER_ID);
    await context.phone.waitForText(context.formatMessage('errors.ARCHIVE_UNAVAILABLE'));
  },
  async preview(context) {
    await launchAndFindTunebook(context, DEMO_MEMBER_ID);
    await context.phone.waitForText(context.formatMessage('tunebookSync.statusLabel'));
  },
  async 'preview-long'(context) {
    await launchAndFindTunebook(context, COLLECTOR_MEMBER_ID);
    await context.phone.waitForText(context.formatMessage('tunebookSync.statusLabel'));
  },
  async 'preview-empty'(context) {
    await launchAndFindTunebook(context, EMPTY_MEMBER_ID);
    await context.phone.waitForText(context.formatMessage('tunebookSync.emptyTitle'));
  },
  async 'guest-import'(context) {
    const { phone, formatMessage } = context;
    await phone.launchApp(PATH);
    await findTunebook(context, DEMO_MEMBER_ID);
    await phone.pressControl(formatMessage('tunebookSync.import', { count: 12 }));
    await phone.waitForText(formatMessage('tunebookSync.signInReason'));
  },
  async names(context) {
    await launchWithSync(context, {});
  },
  async 'notation-retrying'(context) {
    const { phone, server, formatMessage } = context;
    server.archive.setFault({ statusCode: 503 }, /^\/tunes\//);
    await launchAndFindTunebook(context, DEMO_MEMBER_ID);
    await phone.pressControl(formatMessage('tunebookSync.import', { count: 12 }));
    await phone.waitForText(formatMessage('tunebookSync.retrying'));
  },
  async offline(context) {
    await launchWithSync(context, {});
    await context.phone.setNetworkState('offline');
    await context.phone.waitForText(context.formatMessage('tunebookSync.offlineWhileRunning'));
  },
  async stop(context) {
    await launchWithSync(context, {});
    await context.phone.pressControl(context.formatMessage('tunebookSync.stop'));
    await context.phone.waitForText(context.formatMessage('tunebookSync.stopTitle'));
  },
  async done(context) {
    const { phone, formatMessage } = context;
    await launchAndFindTunebook(context, DEMO_MEMBER_ID);
    await phone.pressControl(formatMessage('tunebookSync.import', { count: 12 }));
    await phone.waitForText(formatMessage('tunebookSync.syncAgain'));
    await phone.waitForOpeningBars();
  },
  async 'over-limit'(context) {
    await launchWithSync(context, { phase: 'done', addedCount: 2000, remainingCount: 116 });
  },
  async 'list-full'(context) {
    await launchWithSync(context, { phase: 'done', remainingCount: 390 });
  },
  async failed(context) {
    await launchWithSync(context, { errorCode: 'ARCHIVE_UNAVAILABLE' });
  },
};
