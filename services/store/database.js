import { runMigrations } from './migrations';
import { runInTransaction } from './runInTransaction';

const FILE_NAME = 'wary.db';

const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  -- Deleted rows are zeroed, and a rollback journal, unlike a WAL file, is removed at each commit.
  PRAGMA secure_delete = ON;
  PRAGMA journal_mode = DELETE;
  -- A search scans one table: large pages mean fewer reads, and a 16 MB cache keeps it in memory.
  PRAGMA page_size = 16384;
  PRAGMA cache_size = -16000;`;

/**
 * Serializes all work on one SQLite connection, because expo-sqlite's own transactions absorb
 * concurrent queries. A task must not call `runQuery` or `runTransaction`: that deadlocks.
 */
export function createDatabase({ openConnection }) {
  const changeListeners = new Set();
  let connection = null;
  let isMigrated = false;
  let queueTail = Promise.resolve();

  async function getConnection() {
    connection ??= await openConnection(FILE_NAME);
    if (!isMigrated) {
      await connection.execAsync(CONNECTION_PRAGMAS);
      await runMigrations(connection);
      isMigrated = true;
    }
    return connection;
  }

  /** Runs `task(connection)` after every earlier task has settled. */
  function runQuery(task) {
    const result = queueTail.then(async () => task(await getConnection()));
    queueTail = result.catch(() => {});
    return result;
  }

  /**
   * Runs `task(transaction)` atomically. Besides expo-sqlite's query methods, `transaction` has
   * `markChanged(topic)`, which notifies change listeners after the commit, and
   * `addCommitHook(hook)`, whose hook is awaited before the next task starts and must not reject.
   */
  function runTransaction(task) {
    return runQuery(async () => {
      const changedTopics = new Set();
      const commitHooks = [];
      const transaction = {
        runAsync: (sql, params = []) => connection.runAsync(sql, params),
        getFirstAsync: (sql, params = []) => connection.getFirstAsync(sql, params),
        getAllAsync: (sql, params = []) => connection.getAllAsync(sql, params),
        markChanged: (topic) => changedTopics.add(topic),
        addCommitHook: (hook) => commitHooks.push(hook),
      };

      const result = await runInTransaction(connection, () => task(transaction));
      for (const hook of commitHooks) await hook();
      for (const topic of changedTopics) changeListeners.forEach((listener) => listener(topic));
      return result;
    });
  }

  function addChangeListener(listener) {
    changeListeners.add(listener);
    return () => changeListeners.delete(listener);
  }

  return { runQuery, runTransaction, addChangeListener };
}
