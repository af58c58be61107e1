import { StyleSheet, View } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { Card } from "./Card";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

/** A tinted card that reports a state. children are actions below the text. */
export function Notice({ icon, tone, title, message, style, children }) {
  const { onContainer } = useTheme().tones[tone];

  return (
    <Card tone={tone} style={[styles.card, style]}>
      <IconTile icon={icon} tone={tone} size={34} />
      <View style={styles.content}>
        <Text weight="semibold" color={onContainer}>
          {title}
        </Text>
        {message ? (
          <Text variant="detail" color="textSecondary">
            {message}
          </Text>
        ) : null}
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: 12, paddingVertical: 14 },
  content: { flex: 1, gap: 3, justifyContent: "center" },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 8 },
});
