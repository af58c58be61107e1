import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";

/** Renders nothing for a null title. The other props style the text. */
export function LinkedTask({ title, style, ...textProps }) {
  if (title === null) return null;

  return (
    <View style={[styles.row, style]}>
      <Icon name="link-outline" size={16} color={textProps.color} />
      <Text numberOfLines={1} style={styles.title} {...textProps}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  title: { flexShrink: 1 },
});
