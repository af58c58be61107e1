import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { RowGroupItem } from "@/components/ui/Card";
import { CheckMark } from "@/components/ui/Checkbox";
import { Icon } from "@/components/ui/Icon";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { hasTask } from "@/domain/calendar/importItems";
import { toCategoryName, toTaskTitle } from "@/domain/calendar/taskFields";
import { isSameName } from "@/domain/categories";
import { useAppStore } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";

export const EventRow = memo(function EventRow({ item, isChecked, isFirst, isLast, nowMs, onCheck }) {
  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      {item.status === "unchanged" ? (
        <View accessible style={styles.row}>
          <Icon name="checkmark-done" size={22} />
          <EventLabels item={item} nowMs={nowMs} />
        </View>
      ) : (
        <Touchable
          role="checkbox"
          aria-checked={isChecked}
          style={styles.row}
          onPress={() => onCheck([item.event.id], !isChecked)}
        >
          <CheckMark isChecked={isChecked} />
          <EventLabels item={item} nowMs={nowMs} />
        </Touchable>
      )}
    </RowGroupItem>
  );
});

function EventLabels({ item, nowMs }) {
  const { t, formatDateTime } = useLocale();
  const { event, record, status } = item;
  const hasNote = status !== "new" && status !== "unchanged";
  const taskDue = record?.taskDueAt ? formatDateTime(record.taskDueAt, nowMs) : t("calendar.noDate");

  return (
    <View style={styles.labels}>
      <Text variant="rowTitle" numberOfLines={2}>
        {toTaskTitle(event.title)}
      </Text>
      <View style={styles.details}>
        {event.course && <CourseTag name={toCategoryName(event.course)} />}
        <Text variant="detail" color="textSecondary">
          {formatDateTime(event.dueAt, nowMs)}
        </Text>
      </View>
      {hasNote && (
        <Text variant="detail" weight="medium" color={hasTask(item) ? "primary" : "textSecondary"}>
          {t(`calendar.notes.${status}`, { taskDue, taskTitle: record.taskTitle })}
        </Text>
      )}
    </View>
  );
}

/** A course that is already a category shows in that category's color. */
function CourseTag({ name }) {
  const categories = useAppStore("categories", (state) => state.categories);
  const category = categories.find((candidate) => isSameName(candidate.name, name));

  return <Tag label={category?.name ?? name} tone="slate" hexColor={category?.color} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 14, paddingHorizontal: 16, paddingVertical: 11 },
  labels: { flex: 1, gap: 3 },
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8, rowGap: 4 },
});
