import { compactDatabase, resetDatabase } from "@/db/import.queries";
import { ALL_TOPICS, commitChange } from "./changes.service";

/** Publishing the change also cancels the scheduled notifications and clears the cached appearance. */
export async function eraseAllData(context) {
  await commitChange(context, ALL_TOPICS, resetDatabase);
  // Files go first, because VACUUM needs free disk space.
  await context.platform.files.deleteAllFiles();
  await compactDatabase(context.db);
}
