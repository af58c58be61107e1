import { COLLECTION_TABLES } from "./tables";

// Statements that have the same form for every table. Identifiers come from tables.js; values are always bound.

/** clause is the SQL that follows FROM, with a placeholder for each of params. */
export async function selectRows(db, table, clause = "", params = []) {
  const rows = await db.getAll(`SELECT ${table.selectList} FROM ${table.name} ${clause}`, params);
  return rows.map(table.toEntity);
}

/** Returns the entity with this id, or null. */
export async function selectRow(db, table, id) {
  const [entity] = await selectRows(db, table, "WHERE id = ?", [id]);
  return entity ?? null;
}

/**
 * Inserts entities, or overwrites the rows that have their ids. All values travel as one JSON parameter, because
 * each statement and each bound value is a native call.
 */
export async function upsertRows(db, table, entities) {
  if (entities.length === 0) return;

  const values = table.columns.map((_, index) => `value ->> ${index}`);
  const assignments = table.columns
    .filter((column) => column !== '"id"')
    .map((column) => `${column} = excluded.${column}`);
  // SQLite needs a WHERE clause to tell ON CONFLICT from a join constraint.
  await db.run(
    `INSERT INTO ${table.name} (${table.columns}) SELECT ${values} FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET ${assignments}`,
    [JSON.stringify(entities.map(table.toValues))],
  );
}

/** Upserts { tasks, subtasks, ... }, parents first. Any collection may be absent. */
export async function upsertCollections(db, collections) {
  for (const [key, table] of Object.entries(COLLECTION_TABLES)) {
    await upsertRows(db, table, collections[key] ?? []);
  }
}

export function deleteRow(db, table, id) {
  return db.run(`DELETE FROM ${table.name} WHERE id = ?`, [id]);
}

/** Reads a table that holds exactly one row: settings or timer_state. */
export function selectSingleton(db, table) {
  return selectRow(db, table, 1);
}

export function updateSingleton(db, table, entity) {
  const assignments = table.columns.map((column) => `${column} = ?`);
  return db.run(`UPDATE ${table.name} SET ${assignments}`, table.toValues(entity));
}
