import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RowGroup } from "@/components/ui/Card";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { rankLaps } from "@/domain/stopwatch";
import { formatStopwatchParts } from "@/domain/timerClock";
import { useLocale } from "@/hooks/useLocale";
import { useTheme } from "@/hooks/useTheme";

const TONE_BY_RANK = { fastest: "green", slowest: "error" };
/** The largest font scale at which a lap number and two times with hours fit on a 320-point screen. */
const MAX_FONT_SCALE = 1.15;
/** The average advance of a character in a lap time, at font scale 1. */
const CHARACTER_WIDTH = 8.8;

const formatLapTime = (timeMs) => formatStopwatchParts(timeMs).join("");

/** Lists at least one lap, newest first, and marks the fastest and the slowest. Its parent scrolls. */
export function LapTable({ laps }) {
  const { t } = useLocale();
  const { fontScale } = useWindowDimensions();
  const rankedLaps = rankLaps(laps);
  const characterCount = formatLapTime(rankedLaps[0].totalMs).length;
  const timeWidth = Math.ceil(characterCount * CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE));
  const headerProps = { variant: "detail", color: "textSecondary" };

  return (
    <RowGroup>
      <View aria-hidden style={[styles.row, styles.header]}>
        <View style={styles.lapColumn}>
          <Cell {...headerProps}>{t("timer.laps.lap")}</Cell>
        </View>
        <Cell {...headerProps} minWidth={timeWidth}>
          {t("timer.laps.split")}
        </Cell>
        <Cell {...headerProps} minWidth={timeWidth}>
          {t("timer.laps.total")}
        </Cell>
      </View>
      {rankedLaps.map((lap) => (
        <LapRow key={lap.id} {...lap} timeWidth={timeWidth} isTagBelow={fontScale > MAX_FONT_SCALE} />
      ))}
    </RowGroup>
  );
}

const LapRow = memo(function LapRow({ index, splitMs, totalMs, rank, timeWidth, isTagBelow }) {
  const { t } = useLocale();
  const { tones } = useTheme();
  const split = formatLapTime(splitMs);
  const total = formatLapTime(totalMs);
  const summary = t("timer.laps.summary", { index, split, total });
  const rankLabel = rank && t(`timer.laps.${rank}`);
  const tag = rank && <Tag label={rankLabel} tone={TONE_BY_RANK[rank]} />;

  return (
    <View accessible role="listitem" aria-label={rank ? `${summary}, ${rankLabel}` : summary}>
      <View style={styles.row}>
        <View style={styles.lapColumn}>
          <Cell>{index}</Cell>
          {!isTagBelow && tag}
        </View>
        <Cell weight="semibold" color={rank ? tones[TONE_BY_RANK[rank]].primary : "text"} minWidth={timeWidth}>
          {split}
        </Cell>
        <Cell color="textSecondary" minWidth={timeWidth}>
          {total}
        </Cell>
      </View>
      {isTagBelow && tag && <View style={styles.tagLine}>{tag}</View>}
    </View>
  );
});

function Cell({ minWidth, ...props }) {
  return <Text isTabular maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.cell, { minWidth }]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: 48, paddingHorizontal: 16 },
  header: { minHeight: 36 },
  lapColumn: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    paddingVertical: 6,
  },
  cell: { textAlign: "right" },
  tagLine: { flexDirection: "row", paddingHorizontal: 16, paddingBottom: 10 },
});
