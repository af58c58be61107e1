import { StyleSheet, View } from "react-native";
import { closeScreen } from "@/hooks/navigation";
import { useLocale } from "@/hooks/useLocale";
import { SCREEN_MARGIN } from "@/theme/metrics";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

/** children are trailing actions. */
export function StackHeader({ title, onBack = closeScreen, children }) {
  const { t } = useLocale();

  return (
    <View style={styles.header}>
      <IconButton icon="arrow-back" label={t("common.back")} onPress={() => onBack()} />
      <Text role="heading" variant="heading" weight="bold" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 4,
    paddingRight: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  title: { flex: 1, marginHorizontal: 2 },
});
