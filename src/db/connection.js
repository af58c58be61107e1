import { createQueue } from "@/domain/queue";
import { migrateDatabase } from "./migrations";

/** Configures and migrates an expo-sqlite connection. On failure it closes the connection and leaves the file as is. */
export async function prepareDatabase(connection) {
  const db = serializeConnection(connection);
  try {
    await db.runScript("PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL;");
    await migrateDatabase(db);
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}

/**
 * expo-sqlite takes no lock for a transaction, so every call goes through one queue. A transaction is one queue entry;
 * its callback must use the tx argument, because a call on db would wait for the transaction itself.
 */
function serializeConnection(connection) {
  const enqueue = createQueue();
  const tx = {
    run: (sql, params = []) => connection.runAsync(sql, params),
    runScript: (sql) => connection.execAsync(sql),
    getAll: (sql, params = []) => connection.getAllAsync(sql, params),
    getFirst: (sql, params = []) => connection.getFirstAsync(sql, params),
  };

  async function runTransaction(callback) {
    let result;
    await connection.withTransactionAsync(async () => {
      result = await callback(tx);
    });
    return result;
  }

  return {
    run: (sql, params) => enqueue(() => tx.run(sql, params)),
    runScript: (sql) => enqueue(() => tx.runScript(sql)),
    getAll: (sql, params) => enqueue(() => tx.getAll(sql, params)),
    getFirst: (sql, params) => enqueue(() => tx.getFirst(sql, params)),
    runTransaction: (callback) => enqueue(() => runTransaction(callback)),
    close: () => enqueue(() => connection.closeAsync()),
  };
}
