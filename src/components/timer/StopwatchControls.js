import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { InlineError } from "@/components/ui/InlineError";
import { Text } from "@/components/ui/Text";
import { canSaveStopwatch, getStopwatchSeconds, isStopwatchRunning, MAX_LAP_COUNT } from "@/domain/stopwatch";
import { toWholeMinutes } from "@/domain/time";
import { useAppStore, usePlatform } from "@/hooks/useApp";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useLocale } from "@/hooks/useLocale";
import { useTimerControl } from "@/hooks/useTimer";
import { useTimerConfirmations } from "@/hooks/useTimerConfirmations";
import { recordLap, resetStopwatch, startStopwatch, stopStopwatch } from "@/services/stopwatch.service";
import { SaveSessionSheet } from "./SaveSessionSheet";
import { TimerControls } from "./TimerControls";

export function StopwatchControls({ timerState, lapCount }) {
  const { t, formatDuration } = useLocale();
  const { haptics } = usePlatform();
  const { runControl, errorMessage } = useTimerControl();
  const { confirmPause } = useTimerConfirmations();
  const requestConfirmation = useAppStore("overlays", (state) => state.requestConfirmation);
  const isCompact = useIsCompactHeight();
  // Set while the sheet is open. The sheet keeps showing it after the save has reset the stopwatch.
  const [secondsToSave, setSecondsToSave] = useState(null);
  const isRunning = isStopwatchRunning(timerState);
  const isAtLapLimit = lapCount >= MAX_LAP_COUNT;

  async function handleStart() {
    if (await confirmPause("pomodoro")) await runControl(startStopwatch);
  }

  function handleLap() {
    haptics.playImpact();
    runControl(recordLap);
  }

  async function handleReset() {
    const elapsedMin = toWholeMinutes(getStopwatchSeconds(timerState, Date.now()));
    const isConfirmed =
      elapsedMin === 0 ||
      (await requestConfirmation({
        title: t("timer.discard.title"),
        message: t("timer.discard.message", { duration: formatDuration(elapsedMin) }),
        confirmLabel: t("timer.discard.confirm"),
        isDestructive: true,
      }));
    if (isConfirmed) await runControl(resetStopwatch);
  }

  return (
    <View style={styles.controls}>
      <InlineError message={errorMessage} />
      {isAtLapLimit && (
        <Text variant="detail" color="textSecondary" isCentered maxFontSizeMultiplier={1.3}>
          {t("timer.laps.limit", { limit: MAX_LAP_COUNT })}
        </Text>
      )}
      <Button
        variant="tinted"
        size={isCompact ? "small" : "medium"}
        icon="checkmark-circle-outline"
        label={t("timer.save.title")}
        disabled={!canSaveStopwatch(timerState)}
        onPress={() => setSecondsToSave(getStopwatchSeconds(timerState, Date.now()))}
      />
      <TimerControls
        leading={{
          icon: "refresh",
          label: t("timer.controls.reset"),
          disabled: timerState.stopwatchStartedAt === null,
          onPress: handleReset,
        }}
        main={
          isRunning
            ? { icon: "stop", label: t("timer.controls.stop"), onPress: () => runControl(stopStopwatch) }
            : { icon: "play", label: t("timer.controls.start"), onPress: handleStart }
        }
        trailing={{
          icon: "flag",
          label: t("timer.controls.lap"),
          disabled: !isRunning || isAtLapLimit,
          onPress: handleLap,
        }}
      />
      {secondsToSave !== null && (
        <SaveSessionSheet elapsedSec={secondsToSave} lapCount={lapCount} onClose={() => setSecondsToSave(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: 10 } });
