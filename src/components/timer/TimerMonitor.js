import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { AccessibilityInfo } from "react-native";
import { toWholeMinutes } from "@/domain/time";
import { getRunningMode } from "@/domain/timerClock";
import { useAppStore, usePlatform } from "@/hooks/useApp";
import { useIsForeground } from "@/hooks/useIsForeground";
import { useKeepAwake } from "@/hooks/useKeepAwake";
import { useLocale } from "@/hooks/useLocale";
import { useStudyBudget } from "@/hooks/useStudyBudget";
import { usePhaseEndWatcher } from "@/hooks/usePhaseEndWatcher";
import { useTimerState } from "@/hooks/useTimer";
import { selectIsRinging } from "@/store/ring.store";

/**
 * Keeps the screen on while a timer runs and announces each phase end, whichever screen is showing. It is a component,
 * so that a change of the timer or the route renders nothing else.
 */
export function TimerMonitor() {
  const { t, formatMinutes } = useLocale();
  const { chime, haptics } = usePlatform();
  const { dailyGoalMin, studiedMin } = useStudyBudget();
  const isRunning = getRunningMode(useTimerState()) !== null;
  const pathname = usePathname();
  const isForeground = useIsForeground();
  const isAlarmRinging = useAppStore("ring", selectIsRinging);
  const setSavedSession = useAppStore("timer", (state) => state.setSavedSession);
  const showSnackbar = useAppStore("snackbars", (state) => state.showSnackbar);
  const phaseEnd = usePhaseEndWatcher();
  useKeepAwake(isForeground && isRunning);

  const announcePhaseEnd = useEffectEvent(({ session, hasEndedInForeground }) => {
    const message = session
      ? t("timer.phaseEnd.focus", {
          duration: formatMinutes(toWholeMinutes(session.durationSec)),
          progress: t("common.todayProgress", { minutes: studiedMin, goal: dailyGoalMin }),
        })
      : t("timer.phaseEnd.break");

    if (pathname === "/timer") {
      setSavedSession(session);
      AccessibilityInfo.announceForAccessibility(message);
    } else {
      showSnackbar({ message });
    }

    // In the background the notification has made the sound. The chime's audio mode could mute a ringing alarm.
    if (hasEndedInForeground && !isAlarmRinging) {
      haptics.playSuccess();
      chime.play().catch((error) => console.warn("chime.play failed", error));
    }
  });

  useEffect(() => {
    if (phaseEnd) announcePhaseEnd(phaseEnd);
  }, [phaseEnd]);

  return null;
}
