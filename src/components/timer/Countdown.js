import { Text } from "@/components/ui/Text";
import { getPhaseMinutes, getPhaseStatus, getRemainingSeconds } from "@/domain/pomodoro";
import { SECOND_MS, toWholeMinutes } from "@/domain/time";
import { formatCountdown } from "@/domain/timerClock";
import { useSettings } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { Ticker } from "./Ticker";

/** The time left in the current phase. textProps go to its Text. */
export function Countdown({ timerState, ...textProps }) {
  const { t } = useLocale();
  const settings = useSettings();
  const status = getPhaseStatus(timerState);

  function renderDigits(nowMs) {
    const remainingSec =
      status === "idle" ? getPhaseMinutes(timerState.phase, settings) * 60 : getRemainingSeconds(timerState, nowMs);
    const label = t("timer.remaining", { minutes: toWholeMinutes(remainingSec), seconds: remainingSec % 60 });
    return (
      <Text role="timer" aria-label={label} isTabular numberOfLines={1} {...textProps}>
        {formatCountdown(remainingSec)}
      </Text>
    );
  }

  return (
    <Ticker intervalMs={SECOND_MS} originMs={status === "running" ? Date.parse(timerState.phaseEndsAt) : null}>
      {renderDigits}
    </Ticker>
  );
}
