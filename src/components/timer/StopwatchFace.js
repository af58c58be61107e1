import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { isStopwatchRunning } from "@/domain/stopwatch";
import { useStopwatchSweep } from "@/hooks/useDialProgress";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useLocale } from "@/hooks/useLocale";
import { Dial } from "./Dial";
import { StopwatchDigits } from "./StopwatchDigits";

/** The face before the first lap: the digits inside a dial that fills once a minute. */
export function StopwatchDial({ timerState }) {
  const { t } = useLocale();
  const sweep = useStopwatchSweep(timerState);
  const isCompact = useIsCompactHeight();
  const isStopped = timerState.stopwatchStartedAt !== null && !isStopwatchRunning(timerState);

  return (
    <>
      <Dial progress={sweep} tone="accent" isDimmed={isStopped}>
        {(size) => <StopwatchDigits timerState={timerState} width={size * 0.74} />}
      </Dial>
      {!isCompact && (
        <Text variant="detail" color="textSecondary" isCentered maxFontSizeMultiplier={1.2}>
          {t("timer.laps.hint")}
        </Text>
      )}
    </>
  );
}

/** The face above the lap table: the digits alone. */
export function StopwatchHeader({ timerState }) {
  const { width } = useWindowDimensions();
  const isCompact = useIsCompactHeight();

  return (
    <View style={[styles.header, isCompact && styles.compactHeader]}>
      <StopwatchDigits timerState={timerState} width={width * (isCompact ? 0.7 : 0.8)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", paddingVertical: 32 },
  compactHeader: { paddingVertical: 6 },
});
