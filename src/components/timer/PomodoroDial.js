import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { getPhaseMinutes, getPhaseStatus, getRoundCount } from "@/domain/pomodoro";
import { useSettings } from "@/hooks/useApp";
import { usePhaseProgress } from "@/hooks/useDialProgress";
import { useLocale } from "@/hooks/useLocale";
import { useTheme } from "@/hooks/useTheme";
import { usePhaseTone } from "@/hooks/useTimerAppearance";
import { RADIUS } from "@/theme/metrics";
import { getClockStyle } from "./clockStyle";
import { Countdown } from "./Countdown";
import { Dial } from "./Dial";
import { RoundProgress } from "./RoundProgress";

/** A smaller dial has no room for the status line or for enlarged labels. */
const LARGE_DIAL_SIZE = 280;

export function PomodoroDial({ timerState }) {
  const { t, formatTime } = useLocale();
  const settings = useSettings();
  const { phase, round, phaseEndsAt, phaseLengthSec } = timerState;
  const tone = usePhaseTone(phase);
  const { container, onContainer } = useTheme().tones[tone];
  const remainingFraction = usePhaseProgress(timerState);
  const status = getPhaseStatus(timerState);
  const roundCount = getRoundCount(timerState, settings);
  const lengthMin = status === "idle" ? getPhaseMinutes(phase, settings) : phaseLengthSec / 60;

  function renderCenter(size) {
    const isLarge = size >= LARGE_DIAL_SIZE;
    const labelProps = { variant: isLarge ? "body" : "tag", maxFontSizeMultiplier: isLarge ? 1.25 : 1 };
    return (
      <>
        <View style={[styles.half, styles.upperHalf]}>
          <View style={[styles.phase, isLarge && styles.largePhase, { backgroundColor: container }]}>
            <Text {...labelProps} weight="semibold" color={onContainer}>
              {t(`timer.phases.${phase}`)}
            </Text>
          </View>
        </View>
        <Countdown
          timerState={timerState}
          variant="clock"
          color={status === "paused" ? "textSecondary" : "text"}
          style={getClockStyle(size * (lengthMin < 100 ? 0.235 : 0.195))}
        />
        <View style={[styles.half, { gap: size * 0.026 }]}>
          <Text {...labelProps} weight="medium" color="textSecondary">
            {t("timer.round", { round, total: roundCount })}
          </Text>
          <RoundProgress
            roundCount={roundCount}
            finishedCount={phase === "focus" ? round - 1 : round}
            remainingFraction={phase === "focus" ? remainingFraction : null}
            tone={tone}
            width={size * 0.34}
          />
          {isLarge && status !== "idle" && (
            <Text {...labelProps} variant="detail" color="textSecondary">
              {status === "paused" ? t("timer.paused") : t("timer.endsAt", { time: formatTime(phaseEndsAt) })}
            </Text>
          )}
        </View>
      </>
    );
  }

  return (
    <Dial progress={remainingFraction} tone={tone} isDimmed={status === "paused"}>
      {renderCenter}
    </Dial>
  );
}

const styles = StyleSheet.create({
  // Two equal halves keep the digits at the center of the dial.
  half: { flex: 1, alignItems: "center" },
  upperHalf: { justifyContent: "flex-end" },
  phase: { borderRadius: RADIUS.tag, paddingHorizontal: 8, paddingVertical: 2 },
  largePhase: { borderRadius: RADIUS.chip, paddingHorizontal: 14, paddingVertical: 5, marginBottom: 4 },
});
