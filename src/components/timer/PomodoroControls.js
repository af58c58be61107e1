import { getPhaseStatus, isFirstPhase } from "@/domain/pomodoro";
import { useLocale } from "@/hooks/useLocale";
import { usePhaseTone } from "@/hooks/useTimerAppearance";
import { useTimerConfirmations } from "@/hooks/useTimerConfirmations";
import { pausePomodoro, resetPomodoro, skipPomodoroPhase, startPomodoro } from "@/services/timer.service";
import { TimerControls } from "./TimerControls";

/** runControl comes from useTimerControl. */
export function PomodoroControls({ timerState, runControl }) {
  const { t } = useLocale();
  const tone = usePhaseTone(timerState.phase);
  const { confirmPause } = useTimerConfirmations();
  const status = getPhaseStatus(timerState);

  async function handleStart() {
    if (await confirmPause("stopwatch")) await runControl(startPomodoro);
  }

  const mainControl = {
    idle: { icon: "play", label: t("timer.controls.start"), onPress: handleStart },
    running: { icon: "pause", label: t("timer.controls.pause"), onPress: () => runControl(pausePomodoro) },
    paused: { icon: "play", label: t("timer.controls.resume"), onPress: handleStart },
  }[status];

  return (
    <TimerControls
      tone={tone}
      leading={{
        icon: "refresh",
        label: t("timer.controls.reset"),
        disabled: status === "idle" && isFirstPhase(timerState),
        onPress: () => runControl(resetPomodoro),
      }}
      main={mainControl}
      trailing={{
        icon: "play-skip-forward",
        label: t("timer.controls.skip"),
        onPress: () => runControl(skipPomodoroPhase),
      }}
    />
  );
}
