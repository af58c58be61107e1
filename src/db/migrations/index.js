import { initialMigration } from "./001-initial";

/** The migration at index n moves the schema from user_version n to n + 1. Released entries never change. */
const MIGRATIONS = [initialMigration];

export class SchemaVersionError extends Error {
  constructor(userVersion) {
    super(`user_version must be at most ${MIGRATIONS.length}, received ${userVersion}`);
    this.name = "SchemaVersionError";
  }
}

export async function migrateDatabase(db) {
  const { user_version: userVersion } = await db.getFirst("PRAGMA user_version");
  if (userVersion > MIGRATIONS.length) throw new SchemaVersionError(userVersion);

  for (let index = userVersion; index < MIGRATIONS.length; index++) {
    await db.runTransaction((tx) => tx.runScript(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`));
  }
}
