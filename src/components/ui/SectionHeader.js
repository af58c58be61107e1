import { StyleSheet, View } from "react-native";
import { Text } from "./Text";

export function SectionHeader({ title, detail, color }) {
  return (
    <View style={styles.header}>
      <Text role="heading" weight="semibold" color={color}>
        {title}
      </Text>
      {detail ? (
        <Text variant="detail" color="textSecondary">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 8,
    paddingHorizontal: 4,
    paddingTop: 16,
    paddingBottom: 8,
  },
});
