import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { RowGroupItem } from "@/components/ui/Card";
import { Checkbox } from "@/components/ui/Checkbox";
import { SwipeRow } from "@/components/ui/SwipeRow";
import { openTask } from "@/hooks/navigation";
import { useLocale } from "@/hooks/useLocale";
import { ANIMATION_MS } from "@/theme/metrics";
import { PriorityBar } from "./PriorityBar";
import { TaskSummaryButton } from "./TaskSummaryButton";

/** onToggle completes an open task and reopens a completed one. Both handlers take the task's id. */
export const TaskRow = memo(function TaskRowContent({ task, isFirst, isLast, isOverdue, todayMs, onToggle, onDelete }) {
  const { t } = useLocale();
  // It names its task, because the list may recycle this row for another one before the write ends.
  const [pendingToggle, setPendingToggle] = useState(null);
  const isToggling = pendingToggle?.taskId === task.id;
  const isDone = task.status === "done";
  const isChecked = isToggling ? pendingToggle.isChecked : isDone;

  /** Changes the check mark at once, and gives it time to be seen before the row leaves. */
  function handleToggle() {
    if (isToggling) return;

    const toggle = { taskId: task.id, isChecked: !isDone };
    setPendingToggle(toggle);
    setTimeout(async () => {
      await onToggle(task.id);
      setPendingToggle((latestToggle) => (latestToggle === toggle ? null : latestToggle));
    }, ANIMATION_MS);
  }

  const actions = {
    toggle: isDone
      ? { icon: "arrow-undo", label: t("tasks.reopen"), tone: "accent", onTrigger: handleToggle }
      : { icon: "checkmark", label: t("tasks.complete"), tone: "green", onTrigger: handleToggle },
    delete: { icon: "trash-outline", label: t("common.delete"), tone: "error", onTrigger: () => onDelete(task.id) },
  };

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <SwipeRow swipeRightAction={actions.toggle} swipeLeftAction={actions.delete}>
        <View style={styles.row}>
          <PriorityBar priority={task.priority} />
          <Checkbox label={task.title} isChecked={isChecked} onChange={handleToggle} />
          <TaskSummaryButton
            task={task}
            isOverdue={isOverdue}
            todayMs={todayMs}
            accessibilityActions={Object.entries(actions).map(([name, { label }]) => ({ name, label }))}
            onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName].onTrigger()}
            onPress={() => openTask(task.id)}
          />
        </View>
      </SwipeRow>
    </RowGroupItem>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: "row", paddingLeft: 4 } });
