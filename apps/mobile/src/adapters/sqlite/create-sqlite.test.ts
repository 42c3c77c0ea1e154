import { beforeEach, expect, jest, test } from '@jest/globals';
import { FakeSqlite } from '../../../../../test/app/fakes/fake-sqlite.ts';
import { createSqlite } from './create-sqlite.ts';
import type { SqliteDatabase } from './sqlite.ts';

const INSERT_NAME = 'INSERT INTO tunes VALUES (?)';
const SELECT_NAMES = 'SELECT name FROM tunes';
let database: SqliteDatabase;

beforeEach(async () => {
  database = await new FakeSqlite().openDatabase('test.db');
  await database.executeScript('CREATE TABLE tunes (name TEXT PRIMARY KEY)');
  await database.runStatement(INSERT_NAME, ['The Kesh']);
});

test("returns the result of a transaction's callback", async () => {
  const rows = await database.runTransaction((transaction) => transaction.selectRows(SELECT_NAMES));

  expect(rows).toEqual([{ name: 'The Kesh' }]);
});

test('rolls back a transaction whose statement fails', async () => {
  const replacement = database.runTransaction(async (transaction) => {
    await transaction.runStatement('DELETE FROM tunes');
    await transaction.runBatch(INSERT_NAME, [['Duplicate'], ['Duplicate']]);
  });

  await expect(replacement).rejects.toThrow('UNIQUE constraint failed');
  expect(await database.selectRows(SELECT_NAMES)).toEqual([{ name: 'The Kesh' }]);
});

test('delays a read until the open transaction has committed', async () => {
  let concurrentRead;

  await database.runTransaction(async (transaction) => {
    await transaction.runStatement('DELETE FROM tunes');
    concurrentRead = database.selectRows(SELECT_NAMES);
    await transaction.runStatement(INSERT_NAME, ['The Butterfly']);
  });

  expect(await concurrentRead).toEqual([{ name: 'The Butterfly' }]);
});

test('returns the same database when a file is opened twice', async () => {
  const sqlite = createSqlite(jest.fn(async () => ({})));

  expect(await sqlite.openDatabase('test.db')).toBe(await sqlite.openDatabase('test.db'));
});

test('opens a file again after a failed attempt', async () => {
  const openConnection = jest.fn(async () => ({})).mockRejectedValueOnce(new Error('Disk is full'));
  const sqlite = createSqlite(openConnection);
  await sqlite.openDatabase('test.db').catch(() => undefined);

  await expect(sqlite.openDatabase('test.db')).resolves.toBeDefined();
});
