import { getTodayStudySeconds } from "@/services/stats.service";
import { createDataStore } from "./createDataStore";

export function createProgressStore(context) {
  return createDataStore(context, ["sessions", "clock"], async () => ({
    todaySec: await getTodayStudySeconds(context),
  }));
}
