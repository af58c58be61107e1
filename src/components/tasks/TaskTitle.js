import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useTheme } from "@/hooks/useTheme";

/** The title in a task's row. Urgent has an icon, because the color of PriorityBar must not be its only signal. */
export function TaskTitle({ task, style, textStyle, ...textProps }) {
  const { priorityColors } = useTheme();

  return (
    <View style={[styles.row, style]}>
      {task.priority === "urgent" && <Icon name="flash" size={16} color={priorityColors.urgent} style={styles.icon} />}
      <Text variant="rowTitle" numberOfLines={2} style={[styles.text, textStyle]} {...textProps}>
        {task.title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 4 },
  icon: { marginTop: 3 },
  text: { flex: 1 },
});
