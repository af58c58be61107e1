import { StyleSheet, View } from "react-native";
import { PriorityBar } from "@/components/tasks/PriorityBar";
import { TaskTitle } from "@/components/tasks/TaskTitle";
import { RowGroupItem } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { openTask } from "@/hooks/navigation";

/**
 * A row that opens its task. children are the details under the title, and value is trailing text. action and footer
 * are controls beside and below the pressable area.
 */
export function PlanRowFrame({ task, isFirst, isLast, value, action, footer, children }) {
  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <PriorityBar priority={task.priority} />
      <View style={styles.row}>
        <Touchable style={styles.content} onPress={() => openTask(task.id)}>
          <View style={styles.labels}>
            <TaskTitle task={task} />
            {children ? <View style={styles.details}>{children}</View> : null}
          </View>
          {value ? (
            <Text variant="detail" color="textSecondary" isTabular>
              {value}
            </Text>
          ) : null}
        </Touchable>
        {action}
      </View>
      {footer}
    </RowGroupItem>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8, paddingRight: 14 },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: 50,
    paddingLeft: 18,
    paddingVertical: 11,
  },
  labels: { flex: 1, gap: 3 },
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8, rowGap: 4 },
});
