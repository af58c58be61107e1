import { isValidElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/**
 * A row of a RowGroup. value is trailing text or a tag, and children is a trailing control. With onPress it is a button
 * with a chevron; with a tone as well, it is a colored action with no chevron.
 */
export function ListRow({ icon, label, detail, value, tone, onPress, children, ...props }) {
  const toneColor = useTheme().tones[tone]?.primary;
  const Container = onPress ? Touchable : View;

  return (
    <Container style={styles.row} {...(onPress && { onPress })} {...props}>
      {icon && <Icon name={icon} color={toneColor} />}
      <View style={styles.content}>
        <View style={styles.labels}>
          <Text color={toneColor} weight={tone ? "semibold" : "regular"}>
            {label}
          </Text>
          {detail ? (
            <Text variant="detail" color="textSecondary">
              {detail}
            </Text>
          ) : null}
        </View>
        {isValidElement(value) ? value : <ValueText value={value} />}
      </View>
      {children}
      {onPress && !tone && <Icon name="chevron-forward" size={17} style={styles.chevron} />}
    </Container>
  );
}

function ValueText({ value }) {
  if (!value) return null;

  return (
    <Text color="textSecondary" numberOfLines={2} style={styles.value}>
      {value}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: 50, paddingHorizontal: 16 },
  // A value that does not fit beside the label wraps below it.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 12,
    paddingVertical: 10,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
  chevron: { marginLeft: -6, marginRight: -2 },
});
