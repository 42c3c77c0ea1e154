import { beforeEach, expect, jest, test } from '@jest/globals';
import { openDatabaseAsync } from 'expo-sqlite';
import { nativeSqlite } from './native-sqlite.ts';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const INSERT_NAME = 'INSERT INTO tunes VALUES (?)';
const statement = { executeAsync: jest.fn(), finalizeAsync: jest.fn() };
const expoDatabase = { prepareAsync: jest.fn(), getAllAsync: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  expoDatabase.prepareAsync.mockResolvedValue(statement);
  jest.mocked(openDatabaseAsync).mockResolvedValue(expoDatabase);
});

test('binds positional parameters to a query', async () => {
  const database = await nativeSqlite.openDatabase('test.db');

  await database.selectRows('SELECT ?, ?', ['reel', 4]);

  expect(expoDatabase.getAllAsync).toHaveBeenCalledWith('SELECT ?, ?', ['reel', 4]);
});

test('prepares the statement of a batch once and executes it for each row', async () => {
  const database = await nativeSqlite.openDatabase('test.db');

  await database.runBatch(INSERT_NAME, [['The Kesh'], ['The Butterfly']]);

  expect(expoDatabase.prepareAsync).toHaveBeenCalledTimes(1);
  expect(statement.executeAsync.mock.calls).toEqual([[['The Kesh']], [['The Butterfly']]]);
});

test('finalizes the statement of a batch that fails', async () => {
  const database = await nativeSqlite.openDatabase('test.db');
  statement.executeAsync.mockRejectedValue(new Error('database or disk is full'));

  await expect(database.runBatch(INSERT_NAME, [['The Kesh']])).rejects.toThrow('disk is full');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
