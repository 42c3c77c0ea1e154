import { downloadLibraryTunesEndpoint } from '@tune-tracker/core/api/tune-library.ts';
import { getTuneEndpoint, searchArchiveEndpoint } from '@tune-tracker/core/api/tunes.ts';
import { listUserTunesEndpoint } from '@tune-tracker/core/api/user-tunes.ts';
import type { Database } from '@tune-tracker/server/database/connection.ts';
import { sql } from 'kysely';
import { TUNE_ROW_NAME } from '../../harness/scene-phone.ts';
import { DEMO_PLAYER } from '../../server/demo/demo-players.ts';
import { getDemoTuneId } from '../../server/demo/seed-demo-catalog.ts';
import type { SceneContext, Scenes } from '../scene.ts';

const KESH_ID = getDemoTuneId('The Kesh');
const LONG_SCROLL_OFFSET = 100_000;

async function launchAsDemoPlayer({ phone, server }: SceneContext, path: string): Promise<void> {
  await phone.launchApp(path, await server.signInUser({ email: DEMO_PLAYER.email }));
}

async function openList(context: SceneContext): Promise<void> {
  await launchAsDemoPlayer(context, '/tunes');
  await context.phone.waitForOpeningBars();
}

/** Multiplies the user's list to about 2,000 tunes, with long names. */
async function copyUserTunes(database: Database, userId: string): Promise<void> {
  await sql`
    with copies as materialized (
      select gen_random_uuid() as copy_id, copy_number, tunes.*, status
      from user_tunes join tunes on id = tune_id, generate_series(1, 43) as copy_number
      where user_id = ${userId}
    ), new_tunes as (
      insert into tunes (id, name, type, meter, key)
      select copy_id, name || ', as played by the old pipers, No. ' || copy_number, type, meter, key from copies
    ), new_settings as (
      insert into settings (tune_id, position, key, meter, abc, pitch_signature)
      select copy_id, position, settings.key, settings.meter, abc, '{}'
      from copies join settings on tune_id = copies.id
    )
    insert into user_tunes (user_id, tune_id, status, source)
    select ${userId}, copy_id, status, 'sync' from copies
  `.execute(database);
}

async function openReels(context: SceneContext): Promise<void> {
  const { phone, formatMessage } = context;
  await openList(context);
  await phone.pressControl(formatMessage('tunes.typeFilter'));
  await phone.pressControl(new RegExp(formatMessage('music.tuneTypePlural.reel')), 'radio');
}

async function openSearch(context: SceneContext, query: string): Promise<void> {
  await openList(context);
  await context.phone.enterText(context.formatMessage('tunes.searchLabel'), query);
}

async function selectTwoTunes(context: SceneContext): Promise<void> {
  const { phone, formatMessage } = context;
  await openList(context);
  await phone.pressControl(formatMessage('tunes.selectTunes'));
  await phone.pressControl(TUNE_ROW_NAME, 'checkbox', 0);
  await phone.pressControl(TUNE_ROW_NAME, 'checkbox', 1);
  await phone.waitForText(formatMessage('tunes.selectedCount', { selectedCount: 2 }));
}

async function openKesh(context: SceneContext): Promise<void> {
  await launchAsDemoPlayer(context, `/tunes/${KESH_ID}`);
  await context.phone.waitForText(context.formatMessage('tunes.viewSource'));
}

async function openTuneWithLongNames(context: SceneContext): Promise<void> {
  const name = 'The Night We Had the Goats and the Piper Fell Asleep in the Rushes';
  const aliases = ['An Oíche a Bhí na Gabhair Againn', 'The Goats', 'The Sleeping Piper', 'Rushes'];
  await context.server.database
    .updateTable('tunes')
    .set({ name, aliases })
    .where('id', '=', KESH_ID)
    .execute();
  await openKesh(context);
}

const listScenes: Scenes = {
  list: openList,
  async 'list-learning'(context) {
    await openList(context);
    await context.phone.pressControl(
      new RegExp(context.formatMessage('music.status.learning')),
      'tab',
    );
  },
  async 'list-long'(context) {
    const { phone, server } = context;
    const user = await server.signInUser({ email: DEMO_PLAYER.email });
    await copyUserTunes(server.database, user.id);
    await phone.launchApp('/tunes', user);
    await context.phone.waitForOpeningBars();
    await phone.scrollList(TUNE_ROW_NAME, LONG_SCROLL_OFFSET);
    await phone.waitForText('as played by');
  },
  async 'list-guest'({ phone, formatMessage }) {
    await phone.launchApp('/tunes');
    await phone.waitForText(formatMessage('tunes.emptyTitle'));
  },
  async 'list-loading'(context) {
    await context.phone.hangEndpoint(listUserTunesEndpoint);
    await launchAsDemoPlayer(context, '/tunes');
    await context.phone.waitForText(context.formatMessage('tunes.title'));
  },
  async 'list-error'(context) {
    await context.phone.failEndpoint(listUserTunesEndpoint);
    await launchAsDemoPlayer(context, '/tunes');
    await context.phone.waitForText(context.formatMessage('common.loadFailed'));
  },
  async 'list-before-notation'(context) {
    await context.phone.hangEndpoint(downloadLibraryTunesEndpoint);
    await launchAsDemoPlayer(context, '/tunes');
    await context.phone.waitForText(context.formatMessage('tunes.sortOrder.plays'));
  },
  async 'list-offline'(context) {
    await openList(context);
    await context.phone.setNetworkState('offline');
    await context.phone.waitForText(context.formatMessage('common.offlineCached'));
  },
  async 'list-empty-status'(context) {
    const { phone, server, formatMessage } = context;
    await server.database.deleteFrom('userTunes').where('status', '=', 'want').execute();
    await openList(context);
    await phone.pressControl(`${formatMessage('music.status.want')} 0`, 'tab');
    await phone.waitForText(formatMessage('tunes.emptyStatusTitle.want'));
  },
  async 'list-key-filter'(context) {
    const { phone, formatMessage } = context;
    await openReels(context);
    await phone.pressControl(formatMessage('tunes.keyFilter'));
    await phone.waitForText(formatMessage('tunes.allKeys'));
  },
  async 'list-no-filter-match'(context) {
    const { phone, formatMessage } = context;
    await openReels(context);
    await phone.pressControl(formatMessage('tunes.selectTunes'));
    await phone.pressControl(formatMessage('tunes.selectAll'));
    await phone.pressControl(formatMessage('tunes.changeStatus'));
    await phone.pressControl(formatMessage('music.status.learning'), 'radio');
    await phone.waitForText(formatMessage('tunes.noFilterMatch'));
  },
  async 'list-sort'(context) {
    const { phone, formatMessage } = context;
    await openList(context);
    await phone.pressControl(new RegExp(`^${formatMessage('tunes.sortTitle')}`));
    await phone.waitForText(formatMessage('tunes.sortOrder.added'));
  },
  'list-selection': selectTwoTunes,
  async 'list-selection-menu'(context) {
    await selectTwoTunes(context);
    await context.phone.pressControl(context.formatMessage('tunes.changeStatus'));
    await context.phone.waitForText(context.formatMessage('tunes.removeFromList'));
  },
};

const searchScenes: Scenes = {
  async search(context) {
    await openSearch(context, 'ki');
    await context.phone.waitForText('The Kincora');
  },
  async 'search-popular'(context) {
    await context.phone.launchApp('/tunes');
    await context.phone.pressControl(context.formatMessage('common.search'));
    await context.phone.waitForOpeningBars();
  },
  async 'search-archive'(context) {
    await openSearch(context, 'lighthouse');
    await context.phone.waitForText("The Lighthouse Keeper's Cat");
  },
  async 'search-archive-unavailable'(context) {
    await context.phone.failEndpoint(searchArchiveEndpoint, 'ARCHIVE_UNAVAILABLE');
    await openSearch(context, 'lighthouse');
    await context.phone.waitForText(context.formatMessage('errors.ARCHIVE_UNAVAILABLE'));
  },
  async 'search-offline'(context) {
    await openList(context);
    await context.phone.setNetworkState('offline');
    await context.phone.enterText(context.formatMessage('tunes.searchLabel'), 'maid');
    await context.phone.waitForText('The Wise Maid');
  },
};

const detailScenes: Scenes = {
  detail: openKesh,
  async 'detail-statistics'(context) {
    await openKesh(context);
    await context.phone.waitForText(context.formatMessage('insights.wherePlayed'));
    await context.phone.scrollToText(context.formatMessage('tunes.sourceCredit'));
  },
  async 'detail-guest-sign-in'({ phone, formatMessage }) {
    await phone.launchApp(`/tunes/${KESH_ID}`);
    await phone.pressControl(formatMessage('music.status.learning'), 'radio');
    await phone.waitForText(formatMessage('signIn.sendCode'));
  },
  'detail-long-names': openTuneWithLongNames,
  async 'detail-aliases'(context) {
    await openTuneWithLongNames(context);
    await context.phone.pressControl(/The Goats/);
    await context.phone.waitForText('The Sleeping Piper');
  },
  async 'detail-removed'(context) {
    const { phone, formatMessage } = context;
    await openList(context);
    await phone.pressControl(TUNE_ROW_NAME, 'button', 0);
    await phone.pressControl(formatMessage('music.status.none'), 'radio');
    await phone.waitForControl(formatMessage('common.undo'));
  },
  async 'detail-not-found'({ phone, formatMessage }) {
    await phone.launchApp('/tunes/malformed');
    await phone.waitForText(formatMessage('common.notFound'));
  },
  async 'detail-without-notation'(context) {
    await context.server.database.deleteFrom('settings').where('tuneId', '=', KESH_ID).execute();
    await openKesh(context);
  },
  async 'detail-offline'(context) {
    await openList(context);
    await context.phone.setNetworkState('offline');
    await context.phone.pressControl(TUNE_ROW_NAME, 'button', 0);
    await context.phone.pressControl(context.formatMessage('music.status.learning'), 'radio');
    await context.phone.waitForText(context.formatMessage('tunes.changesQueued'));
  },
  async 'detail-loading'({ phone, formatMessage }) {
    await phone.hangEndpoint(downloadLibraryTunesEndpoint);
    await phone.hangEndpoint(getTuneEndpoint);
    await phone.launchApp(`/tunes/${KESH_ID}`);
    await phone.waitForControl(formatMessage('common.loading'), 'progressbar');
  },
  async 'detail-error'({ phone, formatMessage }) {
    await phone.failEndpoint(downloadLibraryTunesEndpoint);
    await phone.failEndpoint(getTuneEndpoint);
    await phone.launchApp(`/tunes/${KESH_ID}`);
    await phone.waitForText(formatMessage('common.loadFailed'));
  },
};

export const scenes: Scenes = { ...listScenes, ...searchScenes, ...detailScenes };
