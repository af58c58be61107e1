import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useLocale } from "@/hooks/useLocale";
import { useTheme } from "@/hooks/useTheme";
import { RADIUS } from "@/theme/metrics";

export function CategoryRow({ category, onPress }) {
  const { t } = useLocale();
  const { primary, container } = useTheme().getHexTone(category.color);

  return (
    <Touchable style={styles.row} onPress={onPress}>
      <View style={[styles.tile, { backgroundColor: container }]}>
        <Icon name="pricetag" color={primary} />
      </View>
      <View style={styles.labels}>
        <Text variant="rowTitle">{category.name}</Text>
        <Text variant="detail" color="textSecondary">
          {t("categories.taskCount", { count: category.taskCount })}
        </Text>
      </View>
      <Icon name="chevron-forward" size={17} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  tile: { width: 40, height: 40, borderRadius: RADIUS.chip, alignItems: "center", justifyContent: "center" },
  labels: { flex: 1 },
});
