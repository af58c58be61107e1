import { StyleSheet, View } from "react-native";
import { useTheme } from "@/hooks/useTheme";

/** The colored strip on the left edge of a task's row. */
export function PriorityBar({ priority }) {
  const { priorityColors } = useTheme();

  return <View testID="priority-bar" style={[styles.bar, { backgroundColor: priorityColors[priority] }]} />;
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: 0,
    top: 12,
    bottom: 12,
    width: 4,
    borderTopRightRadius: 4,
    borderBottomRightRadius: 4,
  },
});
