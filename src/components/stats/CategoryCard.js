import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/useLocale";
import { useStyles, useTheme } from "@/hooks/useTheme";

export function CategoryCard({ categoryTotals, totalSec }) {
  const { t } = useLocale();
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card}>
      <Text role="heading" weight="semibold">
        {t("stats.categories.title")}
      </Text>
      {categoryTotals.map((category) => (
        <CategoryRow key={String(category.id)} category={category} percent={(category.totalSec / totalSec) * 100} />
      ))}
      {categoryTotals.length === 0 && <Text color="textSecondary">{t("stats.noStudyTime")}</Text>}
    </Card>
  );
}

function CategoryRow({ category, percent }) {
  const { t, formatStudyTime } = useLocale();
  const { colors, getHexTone } = useTheme();
  const styles = useStyles(createStyles);
  const name = category.name ?? t("categories.none");
  const duration = formatStudyTime(category.totalSec);
  const backgroundColor = category.color ? getHexTone(category.color).primary : colors.outline;
  const summary = t("stats.categories.summary", { name, duration, percent: Math.round(percent) });

  return (
    <View accessible role="group" aria-label={summary} style={styles.row}>
      <View style={styles.labels}>
        <Text numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Text variant="detail" color="textSecondary" isTabular>
          {duration}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { gap: 10 },
    row: { gap: 4 },
    labels: { flexDirection: "row", alignItems: "baseline", gap: 12 },
    name: { flex: 1 },
    track: { borderRadius: 3, backgroundColor: colors.border },
    fill: { minWidth: 6, height: 6, borderRadius: 3 },
  });
