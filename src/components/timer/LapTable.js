import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RowGroup } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { rankLaps } from "@/domain/stopwatch";
import { formatStopwatchParts } from "@/domain/timerClock";
import { useLocale } from "@/hooks/useLocale";
import { useTheme } from "@/hooks/useTheme";

const MARKS_BY_RANK = { fastest: { tone: "green", icon: "flash" }, slowest: { tone: "error", icon: "hourglass" } };
/** The largest font scale at which a lap number and two times with hours fit on a 320-point screen. */
const MAX_FONT_SCALE = 1.15;
/** The average advance of a character in a lap time, at font scale 1. */
const CHARACTER_WIDTH = 8.6;
/** The window width, at font scale 1, that leaves room for a tag. A narrower window shows an icon instead. */
const MIN_WIDTH_FOR_TAG = 356;

const formatLapTime = (timeMs) => formatStopwatchParts(timeMs).join("");

/** Lists at least one lap, newest first, and marks the fastest and the slowest. Its parent scrolls. */
export function LapTable({ laps }) {
  const { t } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const rankedLaps = rankLaps(laps);
  // Both time columns are right-aligned, so a common width for the last one lines up the two.
  const characterCount = formatLapTime(rankedLaps[0].totalMs).length;
  const totalWidth = Math.ceil(characterCount * CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE));
  const hasTag = width >= MIN_WIDTH_FOR_TAG * fontScale;
  const headerProps = { variant: "detail", color: "textSecondary" };

  return (
    <RowGroup>
      <View aria-hidden style={[styles.row, !hasTag && styles.narrowRow, styles.header]}>
        <View style={styles.lapColumn}>
          <Cell {...headerProps}>{t("timer.laps.lap")}</Cell>
        </View>
        <Cell {...headerProps}>{t("timer.laps.split")}</Cell>
        <Cell {...headerProps} minWidth={totalWidth}>
          {t("timer.laps.total")}
        </Cell>
      </View>
      {rankedLaps.map((lap) => (
        <LapRow key={lap.id} {...lap} totalWidth={totalWidth} hasTag={hasTag} />
      ))}
    </RowGroup>
  );
}

const LapRow = memo(function LapRow({ index, splitMs, totalMs, rank, totalWidth, hasTag }) {
  const { t } = useLocale();
  const { tones } = useTheme();
  const split = formatLapTime(splitMs);
  const total = formatLapTime(totalMs);
  const summary = t("timer.laps.summary", { index, split, total });
  const mark = MARKS_BY_RANK[rank];
  const rankLabel = mark && t(`timer.laps.${rank}`);
  const splitColor = mark ? tones[mark.tone].primary : "text";

  return (
    <View
      accessible
      role="listitem"
      aria-label={mark ? `${summary}, ${rankLabel}` : summary}
      style={[styles.row, !hasTag && styles.narrowRow]}
    >
      <View style={styles.lapColumn}>
        <Cell>{index}</Cell>
        {mark && hasTag && <Tag label={rankLabel} tone={mark.tone} />}
        {mark && !hasTag && <Icon name={mark.icon} size={16} color={splitColor} />}
      </View>
      <Cell weight="semibold" color={splitColor}>
        {split}
      </Cell>
      <Cell color="textSecondary" minWidth={totalWidth}>
        {total}
      </Cell>
    </View>
  );
});

function Cell({ minWidth, ...props }) {
  return <Text isTabular maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.cell, { minWidth }]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 16, minHeight: 48, paddingHorizontal: 16 },
  narrowRow: { gap: 10, paddingHorizontal: 12 },
  header: { minHeight: 36 },
  lapColumn: { flex: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  cell: { textAlign: "right" },
});
