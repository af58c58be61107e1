import { PRIORITIES } from "@/domain/schemas";
import { useLocale } from "./useLocale";
import { useTheme } from "./useTheme";

/** Returns the priorities as options of a SegmentedControl or ChoiceSheet. */
export function usePriorityOptions() {
  const { t } = useLocale();
  const { priorityColors } = useTheme();

  return PRIORITIES.map((value) => ({ value, label: t(`tasks.priorities.${value}`), dotColor: priorityColors[value] }));
}
