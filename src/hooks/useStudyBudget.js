import { useMemo } from "react";
import { toWholeMinutes } from "@/domain/time";
import { useAppStore } from "./useApp";

/** Returns { dailyGoalMin, studiedMin } for today. */
export function useStudyBudget() {
  const dailyGoalMin = useAppStore("settings", (state) => state.settings.dailyGoalMin);
  const studiedMin = useAppStore("progress", (state) => toWholeMinutes(state.todaySec));

  return useMemo(() => ({ dailyGoalMin, studiedMin }), [dailyGoalMin, studiedMin]);
}
