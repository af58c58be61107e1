import { prepareDatabase } from "@/db/connection";
import { upsertCollections } from "@/db/rows.queries";
import { applyMaximumLengths } from "./longText";
import { buildSampleData } from "./sampleData";

/** Fills a database that has no tasks. seedName is "sample", or "long" for the same rows with maximum-length text. */
export async function seedDatabase(connection, seedName) {
  const db = await prepareDatabase(connection);
  if (await db.getFirst("SELECT 1 FROM tasks")) return;

  const sampleData = buildSampleData(Date.now());
  await db.runTransaction((tx) =>
    upsertCollections(tx, seedName === "long" ? applyMaximumLengths(sampleData) : sampleData),
  );
}
