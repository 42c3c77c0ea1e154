import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from '@jest/globals';
import { openBrowserPhone } from '../../dev/harness/browser-phone.ts';
import { startPreview } from '../../dev/harness/start-preview.ts';
import { dropTemplates, startTemporaryServer } from '../../dev/harness/temporary-server.ts';
import { createNight } from '../support/factories/nights.ts';
import { createSession } from '../support/factories/sessions.ts';
import { waitUntil } from '../support/wait-until.ts';

const BUNDLE_TIMEOUT_MS = 600_000;
/** More than fit on the screen. */
const INITIAL_SETS = Array(6).fill([null, null]);

let preview, server, openerPhone, coLoggerPhone;

beforeAll(async () => {
  preview = await startPreview();
}, BUNDLE_TIMEOUT_MS);

afterAll(async () => {
  await preview.close();
  await dropTemplates();
});

beforeEach(async () => {
  server = await startTemporaryServer({ seed: 'catalog' });
  const opener = await server.signInUser();
  const { id: sessionId } = await createSession(server.database);
  const night = await createNight(server.database, {
    sessionId,
    openedBy: opener.id,
    status: 'open',
    sets: INITIAL_SETS,
  });
  openerPhone = await openBrowserPhone(preview, server.url);
  coLoggerPhone = await openBrowserPhone(preview, server.url);
  await openerPhone.launchApp(`/nights/${night.id}/live`, opener);
  await coLoggerPhone.launchApp(`/nights/${night.id}/live`, await server.signInUser());
  await openerPhone.waitForText('2 logging');
});

afterEach(async () => {
  await openerPhone.close();
  await coLoggerPhone.close();
  await server.close();
});

async function logTune(phone, name) {
  await phone.pressControl('Add tune');
  await phone.enterText('Search tunes', name);
  await phone.page.getByRole('dialog').getByText(name, { exact: true }).click();
}

function locateEntry(phone, name) {
  return phone.page.getByRole('button', { name: new RegExp(`^${name}, .*Logged by`) });
}

async function listLastEntryNames(phone) {
  await phone.waitForText('14 tunes');
  const rowTexts = await locateEntry(phone, '.+').allInnerTexts();
  return rowTexts.slice(-2).map((text) => text.split('\n')[0]);
}

async function isAboveFooter(phone, name) {
  const row = await locateEntry(phone, name).boundingBox();
  const footer = await phone.page.getByRole('button', { name: 'New set' }).boundingBox();
  return row.y + row.height <= footer.y;
}

test('both phones show the order played after one of them logs offline', async () => {
  await coLoggerPhone.setNetworkState('offline');
  await coLoggerPhone.pressControl('Add tune');
  await coLoggerPhone.enterText('Search tunes', 'Offline tune');
  await coLoggerPhone.pressControl(/^Log as/);
  await logTune(openerPhone, 'The Kesh');

  await coLoggerPhone.setNetworkState('online');

  await locateEntry(coLoggerPhone, 'Offline tune').waitFor();
  expect(await listLastEntryNames(openerPhone)).toEqual(['Offline tune', 'The Kesh']);
  expect(await listLastEntryNames(coLoggerPhone)).toEqual(['Offline tune', 'The Kesh']);
});

test('the log scrolls to another player’s new entry', async () => {
  await logTune(openerPhone, 'The Kesh');

  expect(await waitUntil(() => isAboveFooter(coLoggerPhone, 'The Kesh'))).toBe(true);
});

test('the log stays where it is once the player has scrolled up', async () => {
  await coLoggerPhone.page.getByText('Set 1', { exact: true }).scrollIntoViewIfNeeded();
  await coLoggerPhone.page.getByRole('button', { name: 'Show the latest tune' }).waitFor();

  await logTune(openerPhone, 'The Kesh');
  await logTune(openerPhone, 'The Banshee');

  await locateEntry(coLoggerPhone, 'The Banshee').waitFor();
  expect(await isAboveFooter(coLoggerPhone, 'The Kesh')).toBe(false);
});

test('End night removes the logging controls from the other phone', async () => {
  await openerPhone.pressControl('More actions');
  await openerPhone.pressControl('End night');
  await openerPhone.waitForText('End the night?');
  await openerPhone.pressControl('End night');

  await coLoggerPhone.waitForText(/^This night ended/);
  expect(await coLoggerPhone.page.getByRole('button', { name: 'Add tune' }).count()).toBe(0);
});
