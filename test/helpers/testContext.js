import { selectRows, selectSingleton, updateSingleton, upsertCollections } from "@/db/rows.queries";
import { COLLECTION_TABLES, settingsTable } from "@/db/tables";
import { openContext } from "@/services/context.service";
import { createFakePlatform } from "../fakes/platform";

/** Opens a service context over real SQLite. data is { tasks, sessions, ..., settings }, all optional. */
export async function createTestContext(data = {}, platform = createFakePlatform()) {
  const context = await openContext(platform);
  await upsertCollections(context.db, data);
  const defaultSettings = await selectSingleton(context.db, settingsTable);
  await updateSingleton(context.db, settingsTable, { ...defaultSettings, ...data.settings });
  return context;
}

/** Returns every stored entity of a collection, such as "tasks", in insertion order. */
export function readCollection(context, collection) {
  return selectRows(context.db, COLLECTION_TABLES[collection], "ORDER BY rowid");
}
