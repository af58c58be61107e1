import { createQueue } from "@/domain/queue";
import { migrateDatabase } from "./migrations";

/** The text of SQLITE_CORRUPT. expo-sqlite reports a result code only through the error's message. */
export const CORRUPTION_MESSAGE = "database disk image is malformed";

/**
 * Configures and migrates an expo-sqlite connection. On failure it closes the connection and leaves the file as is.
 * onCorruption runs whenever a call fails on a corrupt page.
 */
export async function prepareDatabase(connection, onCorruption = () => {}) {
  const db = serializeConnection(connection, onCorruption);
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
function serializeConnection(connection, onCorruption) {
  const enqueue = createQueue();
  let closePromise = null;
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

  async function enqueueCall(call) {
    try {
      return await enqueue(call);
    } catch (error) {
      if (error.message.includes(CORRUPTION_MESSAGE)) onCorruption();
      throw error;
    }
  }

  return {
    run: (sql, params) => enqueueCall(() => tx.run(sql, params)),
    runScript: (sql) => enqueueCall(() => tx.runScript(sql)),
    getAll: (sql, params) => enqueueCall(() => tx.getAll(sql, params)),
    getFirst: (sql, params) => enqueueCall(() => tx.getFirst(sql, params)),
    runTransaction: (callback) => enqueueCall(() => runTransaction(callback)),
    /** Only the first call closes the connection. */
    close: () => (closePromise ??= enqueue(() => connection.closeAsync())),
  };
}
