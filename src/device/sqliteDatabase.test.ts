import { installSqliteModule } from '../../test/native/modules/sqliteModule';
import { migrateDatabase } from '../services/database/migrateDatabase';

const SELECT_NAMES = { sql: 'SELECT name FROM items ORDER BY name' };

function buildInsert(name) {
  return { sql: 'INSERT INTO items (name) VALUES (?)', parameters: [name] };
}

let nativeModule;
let database;

beforeEach(async () => {
  // The library advances its queue with setImmediate.
  jest.useRealTimers();
  nativeModule = await installSqliteModule();
  // The library keeps its open connections in module state.
  jest.isolateModules(() => {
    database = require('./sqliteDatabase').createSqliteDatabase();
  });
});

describe('open', () => {
  test('uses the location that device backups include', async () => {
    await database.open();

    expect(nativeModule.open.mock.calls[0][0]).toMatchObject({
      name: 'tillday.db',
      dblocation: 'libs',
    });
  });

  test('rejects when the file cannot be opened', async () => {
    nativeModule.open.mockImplementationOnce((_options, _onSuccess, onFailure) => onFailure());

    await expect(database.open()).rejects.toThrow('Could not open database');
  });

  test('can be retried after a failure', async () => {
    nativeModule.open.mockImplementationOnce((_options, _onSuccess, onFailure) => onFailure());
    await Promise.allSettled([database.open()]);

    await database.open();

    expect(await database.execute({ sql: 'SELECT 1 AS value' })).toEqual([{ value: 1 }]);
  });

  test('is required before a statement', async () => {
    await expect(database.execute(SELECT_NAMES)).rejects.toThrow('Database.open must resolve');
  });
});

describe('an open database', () => {
  beforeEach(async () => {
    await database.open();
    await database.execute({ sql: 'CREATE TABLE items (name TEXT NOT NULL)' });
  });

  test('returns an empty array when no row matches', async () => {
    expect(await database.execute(SELECT_NAMES)).toEqual([]);
  });

  test('rejects with an Error, although the library reports a plain object', async () => {
    await expect(database.execute(buildInsert(null))).rejects.toStrictEqual(
      new Error('NOT NULL constraint failed: items.name'),
    );
  });

  test.each([
    ['?', 250, 'text'],
    ['?', null, 'text'],
    ['CAST(? AS INTEGER)', 250, 'integer'],
  ])('on Android gives SELECT %s with %p the type %s', async (expression, value, expected) => {
    const sql = `SELECT typeof(${expression}) AS type`;

    expect(await database.execute({ sql, parameters: [value] })).toEqual([{ type: expected }]);
  });

  test('runs a single statement outside a transaction', async () => {
    await database.execute({ sql: 'PRAGMA foreign_keys = ON' });

    expect(await database.execute({ sql: 'PRAGMA foreign_keys' })).toEqual([{ foreign_keys: 1 }]);
  });

  test('runs the migrations', async () => {
    await migrateDatabase(database);

    expect(await database.execute({ sql: 'SELECT * FROM sales' })).toEqual([]);
  });

  test('commits a transaction', async () => {
    await database.executeAtomically([buildInsert('Latte'), buildInsert('Tea')]);

    expect(await database.execute(SELECT_NAMES)).toEqual([{ name: 'Latte' }, { name: 'Tea' }]);
  });

  test('rejects a transaction with the error of the failed statement', async () => {
    const transaction = database.executeAtomically([buildInsert('Tea'), buildInsert(null)]);

    await expect(transaction).rejects.toStrictEqual(
      new Error('NOT NULL constraint failed: items.name'),
    );
  });

  test('rolls a failed transaction back', async () => {
    const statements = [buildInsert('Latte'), buildInsert(null), buildInsert('Tea')];

    await Promise.allSettled([database.executeAtomically(statements)]);

    expect(await database.execute(SELECT_NAMES)).toEqual([]);
  });

  test('changes nothing when the disk fills during a transaction', async () => {
    await database.execute(buildInsert('Latte'));
    await database.execute({ sql: 'PRAGMA max_page_count = 4' });
    const statements = [buildInsert('x'.repeat(100_000)), { sql: 'DELETE FROM items' }];

    await Promise.allSettled([database.executeAtomically(statements)]);

    expect(await database.execute(SELECT_NAMES)).toEqual([{ name: 'Latte' }]);
  });

  test('runs concurrent calls in the order in which they are made', async () => {
    const [rowsBefore, , rowsAfter] = await Promise.all([
      database.execute(SELECT_NAMES),
      database.executeAtomically([buildInsert('Latte'), buildInsert('Tea')]),
      database.execute(SELECT_NAMES),
    ]);

    expect([rowsBefore.length, rowsAfter.length]).toEqual([0, 2]);
  });

  test('hides the rows of a failing transaction from a concurrent read', async () => {
    const [, read] = await Promise.allSettled([
      database.executeAtomically([buildInsert('Latte'), buildInsert('Tea'), buildInsert(null)]),
      database.execute(SELECT_NAMES),
    ]);

    expect(read).toEqual({ status: 'fulfilled', value: [] });
  });
});
