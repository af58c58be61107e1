import { StyleSheet, View } from "react-native";
import { PriorityBar } from "@/components/tasks/PriorityBar";
import { RowGroupItem } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { openTask } from "@/hooks/navigation";
import { useTheme } from "@/hooks/useTheme";

/**
 * A row that opens its task. children are the details under the title, and value is trailing text. action and footer
 * are controls beside and below the pressable area.
 */
export function PlanRowFrame({ task, isFirst, isLast, value, action, footer, children }) {
  const { priorityColors } = useTheme();

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <PriorityBar priority={task.priority} />
      <View style={styles.row}>
        <Touchable style={styles.content} onPress={() => openTask(task.id)}>
          <View style={styles.labels}>
            <View style={styles.heading}>
              {task.priority === "urgent" && (
                <Icon name="flash" size={16} color={priorityColors.urgent} style={styles.urgentIcon} />
              )}
              <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
                {task.title}
              </Text>
            </View>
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
  heading: { flexDirection: "row", gap: 4 },
  urgentIcon: { marginTop: 3 },
  title: { flex: 1 },
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8, rowGap: 4 },
});
