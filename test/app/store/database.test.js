import { createDatabase } from '../../../services/store/database';
import { MIGRATIONS, runMigrations } from '../../../services/store/migrations';
import { openSqlJsConnection } from '../../support/sqlJsConnection.mjs';

const readVersion = async (connection) =>
  (await connection.getFirstAsync('PRAGMA user_version')).user_version;

describe('runMigrations', () => {
  const CREATE_NOTES = 'CREATE TABLE notes (text TEXT)';

  test('brings an empty database to the latest version', async () => {
    const connection = await openSqlJsConnection();

    await runMigrations(connection);

    expect(await readVersion(connection)).toBe(MIGRATIONS.length);
  });

  test('applies only new migrations and keeps the rows', async () => {
    const connection = await openSqlJsConnection();
    await runMigrations(connection, [CREATE_NOTES]);
    await connection.runAsync("INSERT INTO notes VALUES ('kept')");

    await runMigrations(connection, [CREATE_NOTES, 'ALTER TABLE notes ADD COLUMN author TEXT']);

    expect(await connection.getAllAsync('SELECT * FROM notes')).toEqual([{ text: 'kept', author: null }]);
  });

  test('leaves no part of a failed migration', async () => {
    const connection = await openSqlJsConnection();

    await expect(runMigrations(connection, [`${CREATE_NOTES}; NOT SQL`])).rejects.toThrow('syntax error');

    expect(await readVersion(connection)).toBe(0);
    expect(await connection.getAllAsync('SELECT name FROM sqlite_schema')).toEqual([]);
  });
});

describe('database', () => {
  async function createNotesDatabase() {
    const database = createDatabase({ openConnection: () => openSqlJsConnection() });
    await database.runQuery((connection) => connection.execAsync('CREATE TABLE notes (text TEXT)'));
    return database;
  }

  function insertNote(database, text, { fails = false } = {}) {
    return database.runTransaction(async (transaction) => {
      await transaction.runAsync('INSERT INTO notes VALUES (?)', [text]);
      transaction.markChanged('notes');
      if (fails) throw new Error('Simulated failure');
    });
  }

  test('a failed transaction does not roll back a concurrent one', async () => {
    const database = await createNotesDatabase();

    await Promise.allSettled([insertNote(database, 'lost', { fails: true }), insertNote(database, 'kept')]);

    const rows = await database.runQuery((connection) => connection.getAllAsync('SELECT text FROM notes'));
    expect(rows).toEqual([{ text: 'kept' }]);
  });

  test('notifies listeners of committed changes only', async () => {
    const database = await createNotesDatabase();
    const listener = jest.fn();
    database.addChangeListener(listener);

    await Promise.allSettled([insertNote(database, 'lost', { fails: true }), insertNote(database, 'kept')]);

    expect(listener.mock.calls).toEqual([['notes']]);
  });

  test('opens the connection again after a failed attempt', async () => {
    const openConnection = jest.fn(() => openSqlJsConnection()).mockRejectedValueOnce(new Error('Locked'));
    const database = createDatabase({ openConnection });

    await expect(database.runQuery(readVersion)).rejects.toThrow('Locked');

    expect(await database.runQuery(readVersion)).toBe(MIGRATIONS.length);
  });
});
