import { isSameDay } from "date-fns/isSameDay";
import { StyleSheet, View } from "react-native";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { toWholeMinutes } from "@/domain/time";
import { useAppStore } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { IconLabel } from "./IconLabel";
import { TaskTitle } from "./TaskTitle";

/** The title, date and details of a list row. */
export function TaskSummaryButton({ task, isOverdue, todayMs, ...touchableProps }) {
  const locale = useLocale();
  const category = useAppStore("categories", (state) => state.categories.find(({ id }) => id === task.categoryId));
  const isDone = task.status === "done";
  const dateText = formatRowDate(isDone ? task.completedAt : task.dueAt, todayMs, locale);
  const details = listDetails(task, locale);
  const labelParts = [
    task.title,
    dateText,
    locale.t("tasks.priorityLabel", { priority: locale.t(`tasks.priorities.${task.priority}`) }),
    category?.name,
    ...details.map(({ text, label }) => label ?? text),
  ];

  return (
    <Touchable aria-label={labelParts.filter(Boolean).join(", ")} style={styles.button} {...touchableProps}>
      <View style={styles.heading}>
        <TaskTitle
          task={task}
          color={isDone ? "textSecondary" : "text"}
          style={styles.title}
          textStyle={isDone && styles.doneTitle}
        />
        {dateText && (
          <Text
            variant="detail"
            color={isOverdue ? "error" : "textSecondary"}
            maxFontSizeMultiplier={1.3}
            style={styles.date}
          >
            {dateText}
          </Text>
        )}
      </View>
      {(category || details.length > 0) && (
        <View style={styles.details}>
          {category && <Tag label={category.name} hexColor={category.color} />}
          {details.map(({ icon, text }) => (
            <IconLabel key={icon} icon={icon} text={text} />
          ))}
        </View>
      )}
    </Touchable>
  );
}

function formatRowDate(instant, todayMs, { formatShortDay, formatTime }) {
  if (instant === null) return null;
  return isSameDay(instant, todayMs) ? formatTime(instant) : formatShortDay(instant, todayMs);
}

/** Returns [{ icon, text, label }]. label, if present, is what a screen reader says instead of text. */
function listDetails(task, { t, formatTaskProgress }) {
  const { subtaskCount, doneSubtaskCount, loggedSec, estimateMin, repeatRule } = task;
  const hasProgress = toWholeMinutes(loggedSec) > 0 || estimateMin !== null;

  return [
    subtaskCount > 0 && {
      icon: "list-outline",
      text: `${doneSubtaskCount}/${subtaskCount}`,
      label: t("tasks.subtasks.progress", { doneSubtaskCount, subtaskCount }),
    },
    hasProgress && { icon: "timer-outline", text: formatTaskProgress(task) },
    repeatRule !== null && { icon: "repeat", label: t(`tasks.repeat.${repeatRule}`) },
  ].filter(Boolean);
}

const styles = StyleSheet.create({
  button: { flex: 1, justifyContent: "center", gap: 4, minHeight: 56, paddingRight: 14, paddingVertical: 11 },
  heading: { flexDirection: "row", alignItems: "flex-start" },
  title: { flex: 1 },
  doneTitle: { textDecorationLine: "line-through" },
  date: { marginLeft: 8, marginTop: 2 },
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 10, rowGap: 4 },
});
