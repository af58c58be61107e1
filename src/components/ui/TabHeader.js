import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useLocale } from "@/hooks/useLocale";
import { SCREEN_MARGIN } from "@/theme/metrics";
import { IconButton } from "./IconButton";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

/** children are icon buttons shown before Settings. */
export function TabHeader({ icon, title, subtitle, children }) {
  const { t } = useLocale();

  return (
    <View style={styles.header}>
      <IconTile icon={icon} />
      <View style={styles.titles}>
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="detail" color="textSecondary" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {subtitle}
        </Text>
      </View>
      {children}
      <IconButton icon="settings-outline" label={t("settings.title")} onPress={() => router.navigate("/settings")} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 6,
    paddingTop: 10,
    paddingBottom: 12,
  },
  titles: { flex: 1, marginLeft: 12 },
});
