import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { CategoryTag } from "@/components/tasks/CategoryTag";
import { Chip } from "@/components/ui/Chip";
import { toWholeMinutes } from "@/domain/time";
import { useLocale } from "@/hooks/useLocale";
import { DueDetail } from "./DueDetail";
import { PlanRowFrame } from "./PlanRowFrame";

const REMAINING_MIN_OPTIONS = [30, 60, 120, 240];

/** Asks how much work is left on a task. onEstimate receives the task and the chosen minutes. */
export const EstimateRow = memo(function EstimateRow({ task, isFirst, isLast, nowMs, onEstimate }) {
  const { t, formatDuration, formatTaskProgress } = useLocale();
  const loggedMin = toWholeMinutes(task.loggedSec);
  const progress = task.estimateMin === null ? t("plan.estimates.logged", { loggedMin }) : formatTaskProgress(task);

  const options = (
    <View style={styles.options}>
      {REMAINING_MIN_OPTIONS.map((remainingMin) => (
        <Chip
          key={remainingMin}
          label={formatDuration(remainingMin)}
          aria-label={t("plan.estimates.option", { duration: formatDuration(remainingMin), title: task.title })}
          style={styles.option}
          onPress={() => onEstimate(task, remainingMin)}
        />
      ))}
    </View>
  );

  return (
    <PlanRowFrame task={task} isFirst={isFirst} isLast={isLast} footer={options}>
      <CategoryTag categoryId={task.categoryId} />
      <DueDetail prefix={loggedMin > 0 ? progress : null} dueAt={task.dueAt} nowMs={nowMs} />
    </PlanRowFrame>
  );
});

const styles = StyleSheet.create({
  options: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 6,
    rowGap: 10,
    paddingLeft: 18,
    paddingRight: 14,
    paddingBottom: 14,
  },
  option: { flexGrow: 1, justifyContent: "center" },
});
