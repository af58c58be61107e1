import { Database } from "node-sqlite3-wasm";
import { INJECTED_FAILURE_MESSAGE } from "../helpers/constants";

/** Real SQLite behind expo-sqlite's asynchronous interface. The data outlives a connection, as a file would. */
export function createSqliteDevice() {
  let database = new Database(":memory:");
  const statements = [];
  let shouldFail = () => false;

  async function executeStatement(method, sql, params = []) {
    statements.push(sql);
    if (shouldFail(sql)) throw new Error(INJECTED_FAILURE_MESSAGE);
    // expo-sqlite binds booleans as integers and undefined as NULL.
    const values = params.map((value) => (typeof value === "boolean" ? Number(value) : (value ?? null)));
    return database[method](sql, values);
  }

  const connection = {
    execAsync: (sql) => executeStatement("exec", sql),
    runAsync: (sql, params) => executeStatement("run", sql, params),
    getAllAsync: (sql, params) => executeStatement("all", sql, params),
    getFirstAsync: (sql, params) => executeStatement("get", sql, params),
    async withTransactionAsync(task) {
      try {
        await connection.execAsync("BEGIN");
        await task();
        await connection.execAsync("COMMIT");
      } catch (error) {
        await connection.execAsync("ROLLBACK");
        throw error;
      }
    },
    closeAsync: async () => {},
  };

  return {
    /** The SQL of every statement so far. */
    statements,
    async openDatabase() {
      // A new expo-sqlite connection has foreign keys off, and node-sqlite3-wasm has them on.
      database.exec("PRAGMA foreign_keys = OFF");
      return connection;
    },
    /** Swaps in an empty database, as moving the file away does. Returns the function that swaps back. */
    replaceDatabase() {
      const previousDatabase = database;
      database = new Database(":memory:");
      return () => {
        database = previousDatabase;
      };
    },
    /** Points a table at the root page of one of its indexes, so that SQLite reports corruption when it reads a row. */
    corruptTable(tableName) {
      database.exec("PRAGMA writable_schema = ON");
      database.run(
        `UPDATE sqlite_schema SET rootpage = (SELECT rootpage FROM sqlite_schema WHERE type = 'index' AND tbl_name = ?1)
         WHERE name = ?1`,
        [tableName],
      );
      database.exec("PRAGMA writable_schema = RESET");
    },
    /** Makes each statement whose SQL satisfies predicate fail. */
    failStatements(predicate) {
      shouldFail = predicate;
    },
    failWrites() {
      shouldFail = (sql) => /^\s*(INSERT|UPDATE|DELETE)/.test(sql);
    },
    stopFailing() {
      shouldFail = () => false;
    },
  };
}
