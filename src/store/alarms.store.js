import { listAlarms } from "@/services/alarms.service";
import { createDataStore } from "./createDataStore";

export function createAlarmsStore(context) {
  return createDataStore(context, ["alarms", "tasks"], async () => ({ alarms: await listAlarms(context) }));
}
