import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/useLocale";
import { useStyles } from "@/hooks/useTheme";

/** progressStore holds a fraction from 0 to 1. */
export function ImportProgress({ label, progressStore }) {
  const { t } = useLocale();
  const styles = useStyles(createStyles);
  const progress = useStore(progressStore);
  const percent = Math.floor(progress * 100);

  return (
    <Card
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.card}
    >
      <View style={styles.header}>
        <Text variant="rowTitle" style={styles.label}>
          {label}
        </Text>
        <Text variant="rowTitle" color="primary" isTabular>
          {t("backup.percent", { percent })}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <Text variant="detail" color="textSecondary">
        {t("backup.progressHint")}
      </Text>
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { gap: 12 },
    header: { flexDirection: "row", gap: 12 },
    label: { flex: 1 },
    track: { height: 8, borderRadius: 4, overflow: "hidden", backgroundColor: colors.container },
    fill: { flex: 1, borderRadius: 4, backgroundColor: colors.primary },
  });
