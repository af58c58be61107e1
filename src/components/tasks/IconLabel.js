import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";

/** A small icon with optional text, such as the minutes under a task's title. */
export function IconLabel({ icon, iconColor, text }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} color={iconColor} />
      {text ? (
        <Text variant="detail" color="textSecondary" style={styles.text}>
          {text}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 3 },
  text: { flexShrink: 1 },
});
