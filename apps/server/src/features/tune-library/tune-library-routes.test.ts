import { randomUUID } from 'node:crypto';
import { describe, expect, test } from '@jest/globals';
import { MAX_SETTINGS_PER_DOWNLOAD } from '@tune-tracker/core/api/tune-library.ts';
import { decodePitchSignature } from '@tune-tracker/core/tune-library/signature-encoding.ts';
import { createPlayedSession } from '../../../../../test/support/factories/plays.ts';
import { createTune } from '../../../../../test/support/factories/tunes.ts';
import {
  addGeneratedUserTunes,
  addUserTune,
} from '../../../../../test/support/factories/user-tunes.ts';
import { createUser } from '../../../../../test/support/factories/users.ts';
import { setUpTestServer } from '../../../../../test/support/test-server.ts';
import { OWN_SETTING_COUNT, POPULAR_TUNE_COUNT } from './manifests.ts';

const { database, sendRequest } = await setUpTestServer();

async function getPopularManifest(knownVersion = '') {
  const { body } = await sendRequest('GET', `/tune-library/manifest?knownVersion=${knownVersion}`);
  return body.manifest;
}

async function getPersonalEntries(user) {
  return (await sendRequest('GET', '/me/tune-library/manifest', { user })).body.manifest.entries;
}

function downloadTunes(...partialSelections) {
  const defaults = { tuneId: randomUUID(), settingLimit: 1, preferredSettingId: null };
  const selections = partialSelections.map((selection) => ({ ...defaults, ...selection }));
  return sendRequest('POST', '/tune-library/tunes', { body: { selections } });
}

describe('the popular manifest', () => {
  test('lists only the most popular tunes', async () => {
    const { id: userId } = await createUser(database);
    await addGeneratedUserTunes(database, { userId, tuneCount: POPULAR_TUNE_COUNT });
    await database.updateTable('tunes').set({ popularity: 2 }).execute();
    const rareTune = await createTune(database, { popularity: 1 });

    const tuneIds = (await getPopularManifest()).entries.map(({ tuneId }) => tuneId);

    expect(tuneIds).toHaveLength(POPULAR_TUNE_COUNT);
    expect(tuneIds).not.toContain(rareTune.id);
  });

  test('is omitted when the phone has its version', async () => {
    const { version } = await getPopularManifest();

    expect(await getPopularManifest(version)).toBeNull();
  });

  test('is sent again after a popular tune is added', async () => {
    const { version } = await getPopularManifest();
    const { id: tuneId } = await createTune(database, { popularity: 100 });

    const { entries } = await getPopularManifest(version);

    expect(entries).toContainEqual(expect.objectContaining({ tuneId }));
  });
});

describe('the personal manifest', () => {
  test('selects every setting of a tune in a short list', async () => {
    const user = await createUser(database);
    const tune = await createTune(database, { settings: Array(12).fill({}) });
    await addUserTune(database, { userId: user.id, tuneId: tune.id });

    expect(await getPersonalEntries(user)).toMatchObject([{ tuneId: tune.id, settingLimit: 12 }]);
  });

  test('shares OWN_SETTING_COUNT evenly among the tunes of a long list', async () => {
    const user = await createUser(database);
    const tuneCount = OWN_SETTING_COUNT / 10;
    await addGeneratedUserTunes(database, { userId: user.id, tuneCount, settingCount: 11 });

    const settingLimits = (await getPersonalEntries(user)).map((entry) => entry.settingLimit);

    expect(settingLimits).toEqual(Array(tuneCount).fill(10));
  });

  test("lists the tunes played at the user's sessions and no others", async () => {
    const user = await createUser(database);
    const { id: tuneId } = await createTune(database);
    await createPlayedSession(database, { regular: user, sets: [[tuneId]] });
    await createPlayedSession(database, { sets: [[(await createTune(database)).id]] });

    expect(await getPersonalEntries(user)).toMatchObject([{ tuneId }]);
  });

  test('lists a tune once when it is both listed and played', async () => {
    const user = await createUser(database);
    const { id: tuneId } = await createTune(database);
    await createPlayedSession(database, { regular: user, sets: [[tuneId]] });
    await addUserTune(database, { userId: user.id, tuneId });

    expect(await getPersonalEntries(user)).toHaveLength(1);
  });
});

describe('downloading tunes', () => {
  test('sends the first settings and the preferred one', async () => {
    const { id: tuneId, settings } = await createTune(database, { settings: Array(5).fill({}) });

    const { body } = await downloadTunes({
      tuneId,
      settingLimit: 2,
      preferredSettingId: settings[3].id,
    });

    expect(body.tunes[0].settings).toMatchObject(
      [0, 1, 3].map((index) => ({ ...settings[index], index })),
    );
  });

  test("sends a setting's pitch signature", async () => {
    const tune = await createTune(database, { settings: [{ key: 'Dmajor', abc: 'DFAG' }] });

    const [setting] = (await downloadTunes({ tuneId: tune.id })).body.tunes[0].settings;

    expect([setting.firstPitch, ...decodePitchSignature(setting.pitchSignature)]).toEqual([
      62, 4, 3, -2,
    ]);
  });

  test('omits an unknown tune', async () => {
    expect((await downloadTunes({})).body).toEqual({ tunes: [] });
  });

  test('refuses more settings than the limit', async () => {
    const { body } = await downloadTunes(...Array(MAX_SETTINGS_PER_DOWNLOAD + 1).fill({}));

    expect(body.code).toBe('INVALID_REQUEST');
  });
});
