import { compactDatabase, resetDatabase, runBulkTransaction } from "@/db/import.queries";
import { ALL_TOPICS, publishChange } from "./changes.service";

/** Publishing the change also cancels the scheduled notifications and clears the cached appearance. */
export async function eraseAllData(context) {
  await runBulkTransaction(context.db, resetDatabase);
  await publishChange(context, ALL_TOPICS);
  // Files go first, because VACUUM needs free disk space.
  await context.platform.files.deleteAllFiles();
  await compactDatabase(context.db);
  // Delivered notifications show task titles and alarm labels.
  await context.platform.scheduler.dismissAll();
}
