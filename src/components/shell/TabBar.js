import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useLocale } from "@/hooks/useLocale";
import { useStyles } from "@/hooks/useTheme";
import { MAX_CONTENT_WIDTH, RADIUS } from "@/theme/metrics";

export const TABS = [
  { routeName: "index", icon: "checkbox", titleKey: "common.tabs.tasks" },
  { routeName: "timer", icon: "timer", titleKey: "common.tabs.timer" },
  { routeName: "alarms", icon: "alarm", titleKey: "common.tabs.alarms" },
  { routeName: "notes", icon: "document-text", titleKey: "common.tabs.notes" },
  { routeName: "stats", icon: "stats-chart", titleKey: "common.tabs.stats" },
];

export function TabBar({ activeRouteName, onSelect }) {
  const { t } = useLocale();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, icon, titleKey }) => {
          const isActive = routeName === activeRouteName;
          const color = isActive ? "primary" : "textSecondary";
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isActive}
              style={styles.tab}
              onPress={() => onSelect(routeName)}
            >
              <View style={[styles.indicator, isActive && styles.activeIndicator]}>
                <Icon name={isActive ? icon : `${icon}-outline`} size={22} color={color} />
              </View>
              <Text variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t(titleKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
    tabs: { flexDirection: "row", width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
    tab: { flex: 1, alignItems: "center", gap: 3, paddingVertical: 8 },
    indicator: {
      width: 56,
      height: 30,
      borderRadius: RADIUS.chip,
      alignItems: "center",
      justifyContent: "center",
      backgroundColor: colors.surface,
    },
    activeIndicator: { backgroundColor: colors.container },
  });
