import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** Renders nothing without a message. */
export function InlineError({ message, style }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;

  return (
    <View role="alert" accessible style={[styles.row, style]}>
      <Icon name="alert-circle" size={17} color="error" />
      <Text variant="detail" weight="medium" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6, paddingHorizontal: 4, paddingVertical: 6 },
  message: { flex: 1 },
});
