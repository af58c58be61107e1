import { ScrollView, StyleSheet, View } from "react-native";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useTheme } from "@/hooks/useTheme";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

/** Fills a screen that has nothing to list: an empty, no-results or error state. children are its actions. */
export function EmptyView({ icon, tone = "accent", title, message, children }) {
  const { primary } = useTheme().tones[tone];
  const isCompact = useIsCompactHeight();

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={[styles.outerHalo, isCompact && styles.compactOuterHalo, { backgroundColor: `${primary}12` }]}>
        <View style={[styles.innerHalo, isCompact && styles.compactInnerHalo, { backgroundColor: `${primary}22` }]}>
          <IconTile icon={icon} tone={tone} size={isCompact ? 48 : 64} />
        </View>
      </View>
      <Text role="heading" variant="title" isCentered style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.text}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8, padding: 24, paddingBottom: 48 },
  outerHalo: { padding: 20, borderRadius: 50, marginBottom: 16 },
  innerHalo: { padding: 18, borderRadius: 34 },
  compactOuterHalo: { padding: 10, borderRadius: 32, marginBottom: 4 },
  compactInnerHalo: { padding: 10, borderRadius: 23 },
  text: { maxWidth: 310 },
  actions: { gap: 4, marginTop: 16 },
});
