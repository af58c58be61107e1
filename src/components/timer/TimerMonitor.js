import { usePathname } from "expo-router";
import { AccessibilityInfo } from "react-native";
import { toWholeMinutes } from "@/domain/time";
import { getRunningMode } from "@/domain/timerClock";
import { useAppStore, usePlatform } from "@/hooks/useApp";
import { useIsForeground } from "@/hooks/useIsForeground";
import { useKeepAwake } from "@/hooks/useKeepAwake";
import { useLocale } from "@/hooks/useLocale";
import { usePhaseEndWatcher } from "@/hooks/usePhaseEndWatcher";
import { useTimerState } from "@/hooks/useTimer";

/**
 * Keeps the screen on while a timer runs and announces each phase end, whichever screen is showing. It is a component,
 * so that a change of the timer or the route renders nothing else.
 */
export function TimerMonitor() {
  const { t, formatMinutes } = useLocale();
  const { chime, haptics } = usePlatform();
  const timerState = useTimerState();
  const pathname = usePathname();
  const isForeground = useIsForeground();
  const setSavedSession = useAppStore("timer", (state) => state.setSavedSession);
  const showSnackbar = useAppStore("snackbars", (state) => state.showSnackbar);

  function handlePhaseEnd({ session, hasEndedInForeground }) {
    const message = session
      ? t("timer.phaseEnd.focus", { duration: formatMinutes(toWholeMinutes(session.durationSec)) })
      : t("timer.phaseEnd.break");
    const isPomodoroVisible = pathname === "/timer" && timerState.mode === "pomodoro";

    setSavedSession(session);
    if (isPomodoroVisible) AccessibilityInfo.announceForAccessibility(message);
    else showSnackbar({ message });

    // In the background the notification has made the sound. The chime's audio mode could mute a ringing alarm.
    if (hasEndedInForeground && pathname !== "/ring") {
      haptics.playSuccess();
      chime.play().catch((error) => console.warn("chime.play failed", error));
    }
  }

  useKeepAwake(isForeground && getRunningMode(timerState) !== null);
  usePhaseEndWatcher(handlePhaseEnd);

  return null;
}
