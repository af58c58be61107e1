import { prepareDatabase } from "@/db/connection";
import { createQueue } from "@/domain/queue";
import { createEmitter } from "./emitter";

export { SchemaVersionError } from "@/db/migrations";

/** Opens the database and returns the context that every service function takes as its first parameter. */
export async function openContext(platform) {
  const corruption = createEmitter();

  return {
    platform,
    db: await prepareDatabase(await platform.openDatabase(), corruption.emit),
    /** Emits when a statement fails on a corrupt page. */
    corruption,
    /** Emits the topics of each committed write. */
    changes: createEmitter(),
    /** Emits null after a notification sync succeeds, and the error after one fails. */
    syncResults: createEmitter(),
    enqueueSync: createQueue(),
  };
}

export function closeContext(context) {
  return context.db.close();
}
