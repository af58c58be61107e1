import { InlineError } from "@/components/ui/InlineError";
import { getPhaseStatus, isFirstPhase } from "@/domain/pomodoro";
import { isInterruptedByLink } from "@/domain/pomodoroTasks";
import { useAppStore } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { useTimerControl, useTimerState } from "@/hooks/useTimer";
import { usePhaseTone } from "@/hooks/useTimerAppearance";
import { useTimerConfirmations } from "@/hooks/useTimerConfirmations";
import {
  linkTimerTask,
  pausePomodoro,
  resetPomodoro,
  skipPomodoroPhase,
  startPomodoro,
} from "@/services/timer.service";
import { LinkedTaskSelector } from "./LinkedTaskSelector";
import { PhaseAlertNotice } from "./PhaseAlertNotice";
import { PomodoroDial } from "./PomodoroDial";
import { TimerControls } from "./TimerControls";
import { TimerLayout } from "./TimerLayout";
import { UpNextRow } from "./UpNextRow";

export function PomodoroView() {
  const { t } = useLocale();
  const timerState = useTimerState();
  const hasReconcileError = useAppStore("timer", (state) => state.unreconciledState === state.timerState);
  const tone = usePhaseTone(timerState.phase);
  const { runControl, errorMessage } = useTimerControl();
  const { confirmPause, confirmTaskSwitch } = useTimerConfirmations();
  const status = getPhaseStatus(timerState);

  async function handleStart() {
    if (await confirmPause("stopwatch")) await runControl(startPomodoro);
  }

  async function handleTaskSelect(taskId) {
    if (await confirmTaskSwitch(taskId, isInterruptedByLink)) await runControl(linkTimerTask, taskId);
  }

  const mainControl = {
    idle: { icon: "play", label: t("timer.controls.start"), onPress: handleStart },
    running: { icon: "pause", label: t("timer.controls.pause"), onPress: () => runControl(pausePomodoro) },
    paused: { icon: "play", label: t("timer.controls.resume"), onPress: handleStart },
  }[status];

  const controls = (
    <>
      <InlineError message={hasReconcileError ? t("timer.phaseEnd.failed") : errorMessage} />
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
      <UpNextRow timerState={timerState} />
    </>
  );

  return (
    <TimerLayout controls={controls}>
      <PhaseAlertNotice isPhaseStarted={status !== "idle"} />
      <PomodoroDial timerState={timerState} />
      <LinkedTaskSelector onSelect={handleTaskSelect} />
    </TimerLayout>
  );
}
