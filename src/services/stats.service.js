import { selectStudySeconds } from "@/db/stats.queries";
import { toLocalDate } from "@/domain/time";

export function getTodayStudySeconds(context) {
  const today = toLocalDate(Date.now());
  return selectStudySeconds(context.db, today, today);
}
