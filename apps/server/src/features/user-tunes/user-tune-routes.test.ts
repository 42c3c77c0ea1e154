import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from '@jest/globals';
import { MAX_CHANGES_PER_REQUEST, MAX_USER_TUNE_COUNT } from '@tune-tracker/core/api/user-tunes.ts';
import { sql } from 'kysely';
import { createTune } from '../../../../../test/support/factories/tunes.ts';
import { addGeneratedUserTunes } from '../../../../../test/support/factories/user-tunes.ts';
import { createUser } from '../../../../../test/support/factories/users.ts';
import { setUpTestServer } from '../../../../../test/support/test-server.ts';
import { runTransactionAsUser } from '../../database/transactions.ts';
import { mergeTunes } from '../tunes/merge-tunes.ts';

const { database, clock, sendRequest } = await setUpTestServer();
const tune = await createTune(database, { settings: [{ key: 'Dmajor' }, { key: 'Gmajor' }] });
const otherTune = await createTune(database);

const AT_20_00 = '2027-01-07T20:00:00.000Z';
const AT_21_00 = '2027-01-07T21:00:00.000Z';
const AT_22_00 = '2027-01-07T22:00:00.000Z';
const AT_23_00 = '2027-01-07T23:00:00.000Z';

let user;
beforeEach(async () => {
  user = await createUser(database);
  clock.setNow(AT_23_00);
});

function buildStatusChange(status, createdAt = AT_20_00, overrides = {}) {
  const change = { clientId: randomUUID(), tuneId: tune.id, createdAt };
  return { ...change, type: 'setStatus', status, source: 'manual', ...overrides };
}

function buildSettingChange(settingId, createdAt = AT_20_00) {
  return {
    clientId: randomUUID(),
    tuneId: tune.id,
    createdAt,
    type: 'setPreferredSetting',
    settingId,
  };
}

function postChanges(...changes) {
  return sendRequest('POST', '/me/tunes/changes', { user, body: { changes } });
}

async function getList() {
  return (await sendRequest('GET', '/me/tunes', { user })).body.tunes;
}

describe('changing the list', () => {
  test('adds a tune with its status, source and date', async () => {
    await postChanges(buildStatusChange('learning', AT_20_00, { source: 'listen' }));

    expect(await getList()).toMatchObject([
      { id: tune.id, name: tune.name, status: 'learning', source: 'listen', addedAt: AT_20_00 },
    ]);
  });

  test('keeps the source and date when the status changes', async () => {
    await postChanges(buildStatusChange('want', AT_20_00, { source: 'listen' }));
    await postChanges(buildStatusChange('known', AT_21_00));

    expect(await getList()).toMatchObject([
      { status: 'known', source: 'listen', addedAt: AT_20_00 },
    ]);
  });

  test('removes a tune for a null status', async () => {
    await postChanges(buildStatusChange('known', AT_20_00));
    await postChanges(buildStatusChange(null, AT_21_00));

    expect(await getList()).toEqual([]);
  });

  test('restores a removed tune with the addedAt that Undo passes', async () => {
    await postChanges(buildStatusChange(null, AT_21_00));
    await postChanges(buildStatusChange('known', AT_22_00, { addedAt: AT_20_00 }));

    expect(await getList()).toMatchObject([{ addedAt: AT_20_00 }]);
  });

  test("lists a tune in its preferred setting's key", async () => {
    const { id: settingId } = tune.settings[1];

    await postChanges(buildStatusChange('known'), buildSettingChange(settingId));

    expect(await getList()).toMatchObject([{ preferredSettingId: settingId, key: 'Gmajor' }]);
  });

  test('answers a repeated batch as it did the first time', async () => {
    const changes = [
      buildStatusChange('want', AT_20_00),
      buildStatusChange(null, AT_21_00),
      buildStatusChange('known', AT_22_00),
    ];

    const firstResponse = await postChanges(...changes);

    expect(await postChanges(...changes)).toEqual(firstResponse);
  });

  test('applies a change for a merged tune to the tune that replaced it', async () => {
    const { id: mergedTuneId } = await createTune(database);
    await postChanges(buildStatusChange('want', AT_20_00, { tuneId: mergedTuneId }));
    await mergeTunes(database, { mergedTuneId, tuneId: otherTune.id });

    const { body } = await postChanges(
      buildStatusChange('known', AT_21_00, { tuneId: mergedTuneId }),
    );

    expect(body).toMatchObject({
      tunes: [{ id: otherTune.id, status: 'known' }],
      unlistedTuneIds: [mergedTuneId],
    });
  });
});

describe('a change that arrives late', () => {
  test('does not overwrite a newer status', async () => {
    await postChanges(buildStatusChange('known', AT_21_00));
    await postChanges(buildStatusChange('want', AT_20_00));

    expect(await getList()).toMatchObject([{ status: 'known' }]);
  });

  test('does not restore a tune that was removed after it', async () => {
    await postChanges(buildStatusChange(null, AT_21_00));
    await postChanges(buildStatusChange('want', AT_20_00));

    expect(await getList()).toEqual([]);
  });

  test('does not remove a tune that was added after it', async () => {
    await postChanges(buildStatusChange('want', AT_21_00));
    await postChanges(buildStatusChange(null, AT_20_00));

    expect(await getList()).toHaveLength(1);
  });

  test('does not overwrite a newer preferred setting', async () => {
    await postChanges(buildStatusChange('want'), buildSettingChange(tune.settings[1].id, AT_22_00));
    await postChanges(buildSettingChange(tune.settings[0].id, AT_21_00));

    expect(await getList()).toMatchObject([{ preferredSettingId: tune.settings[1].id }]);
  });

  test('sets the status when only the preferred setting is newer', async () => {
    await postChanges(buildStatusChange('want'), buildSettingChange(tune.settings[1].id, AT_22_00));
    await postChanges(buildStatusChange('known', AT_21_00));

    expect(await getList()).toMatchObject([{ status: 'known' }]);
  });

  test('overwrites a change from a phone whose clock is fast', async () => {
    clock.setNow(AT_20_00);
    await postChanges(buildStatusChange('want', '2099-01-01T00:00:00.000Z'));
    clock.setNow(AT_22_00);
    await postChanges(buildStatusChange('known', AT_21_00));

    expect(await getList()).toMatchObject([{ status: 'known' }]);
  });
});

describe('invalid changes', () => {
  test('rejects an unknown tune and applies the rest of the batch', async () => {
    const invalidChange = buildStatusChange('known', AT_20_00, { tuneId: randomUUID() });

    const { body } = await postChanges(invalidChange, buildStatusChange('want'));

    expect(body).toMatchObject({
      rejections: [{ clientId: invalidChange.clientId, code: 'TUNE_NOT_FOUND' }],
      tunes: [{ id: tune.id }],
    });
  });

  test("rejects another tune's setting as the preferred one", async () => {
    const change = buildSettingChange(otherTune.settings[0].id);

    const { body } = await postChanges(buildStatusChange('want'), change);

    expect(body.rejections).toEqual([{ clientId: change.clientId, code: 'NOT_FOUND' }]);
  });

  test('accepts a createdAt that PostgreSQL cannot store', async () => {
    const { statusCode } = await postChanges(buildStatusChange('want', '0000-01-01T00:00:00Z'));

    expect(statusCode).toBe(200);
  });

  test('refuses a batch above the limit', async () => {
    const changes = Array(MAX_CHANGES_PER_REQUEST + 1).fill(buildStatusChange('want'));

    expect((await postChanges(...changes)).body.code).toBe('INVALID_REQUEST');
  });

  test('gives the last free row of a list to one of two simultaneous requests', async () => {
    await addGeneratedUserTunes(database, { userId: user.id, tuneCount: MAX_USER_TUNE_COUNT - 1 });

    const responses = await Promise.all(
      [tune, otherTune].map(({ id }) =>
        postChanges(buildStatusChange('want', AT_20_00, { tuneId: id })),
      ),
    );

    expect(responses.flatMap(({ body }) => body.rejections)).toMatchObject([
      { code: 'TUNE_LIST_FULL' },
    ]);
  });

  test('changes a status in a full list', async () => {
    await addGeneratedUserTunes(database, { userId: user.id, tuneCount: MAX_USER_TUNE_COUNT - 1 });
    await postChanges(buildStatusChange('want', AT_20_00));

    const { body } = await postChanges(buildStatusChange('known', AT_21_00));

    expect(body.tunes).toMatchObject([{ status: 'known' }]);
  });
});

describe.each([
  { table: 'user_tunes', status: 'known' },
  { table: 'user_tune_removals', status: null },
])('row-level security on $table', ({ table, status }) => {
  async function runAsOtherUser(statement) {
    await postChanges(buildStatusChange(status));
    const otherUser = await createUser(database);
    return runTransactionAsUser(database, otherUser.id, (transaction) =>
      statement.execute(transaction),
    );
  }

  test.each([`select * from ${table}`, `update ${table} set tune_id = tune_id returning *`])(
    "hides another user's rows from: %s",
    async (statement) => {
      expect((await runAsOtherUser(sql.raw(statement))).rows).toEqual([]);
    },
  );

  test('refuses a row for another user', async () => {
    const statement = sql`insert into ${sql.table(table)} (user_id, tune_id) values (${user.id}, ${otherTune.id})`;

    await expect(runAsOtherUser(statement)).rejects.toThrow('row-level security');
  });
});

test("row-level security stops a user from deleting another user's list", async () => {
  await postChanges(buildStatusChange('known'));
  const otherUser = await createUser(database);

  await runTransactionAsUser(database, otherUser.id, (transaction) =>
    transaction.deleteFrom('userTunes').execute(),
  );

  expect(await getList()).toHaveLength(1);
});
