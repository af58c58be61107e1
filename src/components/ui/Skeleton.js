import { StyleSheet, View } from "react-native";
import { useLocale } from "@/hooks/useLocale";
import { useStyles } from "@/hooks/useTheme";
import { CARD_GAP, SCREEN_MARGIN } from "@/theme/metrics";
import { Card } from "./Card";

const TITLE_WIDTHS = ["62%", "48%", "70%"];

/** Placeholder cards shown while a screen's first query runs. */
export function Skeleton() {
  const { t } = useLocale();
  const styles = useStyles(createStyles);

  return (
    <View role="progressbar" accessible aria-label={t("common.loading")} style={styles.list}>
      {TITLE_WIDTHS.map((width) => (
        <Card key={width} style={styles.card}>
          <View style={[styles.line, { width }]} />
          <View style={[styles.line, styles.detailLine]} />
        </Card>
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    list: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingTop: CARD_GAP },
    card: { gap: 10 },
    line: { height: 14, borderRadius: 7, backgroundColor: colors.border },
    detailLine: { width: "32%", backgroundColor: colors.surfaceVariant },
  });
