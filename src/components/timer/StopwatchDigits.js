import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { getStopwatchMs, getStopwatchOriginMs } from "@/domain/stopwatch";
import { SECOND_MS, toWholeMinutes } from "@/domain/time";
import { formatStopwatchParts } from "@/domain/timerClock";
import { useLocale } from "@/hooks/useLocale";
import { getClockStyle } from "./clockStyle";
import { Ticker } from "./Ticker";

/** About 33 renders a second, and a step of 3 hundredths passes through every last digit. */
const TICK_INTERVAL_MS = 30;
const MAX_FONT_SIZE = 80;
const HUNDREDTHS_SCALE = 0.55;
/** The average advance of the digits and separators, as a share of the font size. */
const CHARACTER_WIDTH_EM = 0.58;

/** The stopwatch's time to the hundredth, as large as fits in width. */
export function StopwatchDigits({ timerState, width }) {
  const { t, formatDuration } = useLocale();

  function renderDigits(nowMs) {
    const elapsedMs = getStopwatchMs(timerState, nowMs);
    const elapsedSec = Math.floor(elapsedMs / SECOND_MS);
    const [seconds, hundredths] = formatStopwatchParts(elapsedMs);
    const widthEm = (seconds.length + hundredths.length * HUNDREDTHS_SCALE) * CHARACTER_WIDTH_EM;
    const fontSize = Math.min(width / widthEm, MAX_FONT_SIZE);
    const label = t("timer.elapsed", {
      duration: formatDuration(toWholeMinutes(elapsedSec)),
      seconds: elapsedSec % 60,
    });
    return (
      <View accessible role="timer" aria-label={label} style={styles.digits}>
        <Text variant="clock" isTabular style={getClockStyle(fontSize)}>
          {seconds}
        </Text>
        <Text variant="clock" isTabular color="primary" style={getClockStyle(fontSize * HUNDREDTHS_SCALE)}>
          {hundredths}
        </Text>
      </View>
    );
  }

  return (
    <Ticker intervalMs={TICK_INTERVAL_MS} originMs={getStopwatchOriginMs(timerState)}>
      {renderDigits}
    </Ticker>
  );
}

const styles = StyleSheet.create({ digits: { flexDirection: "row", alignItems: "baseline" } });
