import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { CategoryTag } from "@/components/tasks/CategoryTag";
import { PriorityBar } from "@/components/tasks/PriorityBar";
import { TaskPickerSheet } from "@/components/tasks/TaskPickerSheet";
import { RowGroup } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useAppStore } from "@/hooks/useApp";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useLocale } from "@/hooks/useLocale";
import { TOUCH_TARGET } from "@/theme/metrics";

/** onSelect receives a task id, or null for no task. */
export function LinkedTaskSelector({ style, onSelect }) {
  const { t } = useLocale();
  const task = useAppStore("timer", (state) => state.linkedTask);
  const isCompact = useIsCompactHeight();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <RowGroup style={style}>
        <Touchable
          aria-label={task ? t("timer.task.linked", { title: task.title }) : t("timer.task.link")}
          style={[styles.row, isCompact && styles.compactRow]}
          onPress={() => setIsPickerOpen(true)}
        >
          {task ? <PriorityBar priority={task.priority} /> : <Icon name="link" size={22} color="primary" />}
          <View style={styles.labels}>
            <Text variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={isCompact ? 1.4 : 2}>
              {task?.title ?? t("timer.task.link")}
            </Text>
            {!isCompact && <TaskDetails task={task} />}
          </View>
          {task?.status === "done" && <Tag tone="green" label={t("timer.task.completed")} />}
          <Icon name="chevron-down" size={18} />
        </Touchable>
      </RowGroup>
      {isPickerOpen && (
        <TaskPickerSheet taskId={task?.id ?? null} onSelect={onSelect} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

function TaskDetails({ task }) {
  const { t, formatTaskProgress } = useLocale();
  if (!task) {
    return (
      <Text variant="detail" color="textSecondary">
        {t("timer.task.linkDetail")}
      </Text>
    );
  }

  return (
    <View style={styles.details}>
      <CategoryTag categoryId={task.categoryId} style={styles.category} />
      <Icon name="timer-outline" size={15} />
      <Text variant="detail" color="textSecondary" style={styles.minutes}>
        {formatTaskProgress(task)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 68,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  compactRow: { minHeight: TOUCH_TARGET },
  labels: { flex: 1, gap: 3 },
  details: { flexDirection: "row", alignItems: "center", gap: 4 },
  category: { marginRight: 6 },
  minutes: { flexShrink: 0 },
});
