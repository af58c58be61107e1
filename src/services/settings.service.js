import { selectSingleton, updateSingleton } from "@/db/rows.queries";
import { settingsTable } from "@/db/tables";
import { settingsSchema } from "@/domain/schemas";
import { parseEntity } from "@/domain/validation";
import { commitChange } from "./changes.service";

export function getSettings(context) {
  return selectSingleton(context.db, settingsTable);
}

export function updateSettings(context, changes) {
  return commitChange(context, ["settings"], async (tx) => {
    const previousSettings = await selectSingleton(tx, settingsTable);
    await updateSingleton(tx, settingsTable, parseEntity(settingsSchema, { ...previousSettings, ...changes }));
  });
}
