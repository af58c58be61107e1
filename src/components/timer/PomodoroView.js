import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { InlineError } from "@/components/ui/InlineError";
import { getPhaseStatus } from "@/domain/pomodoro";
import { isInterruptedByLink } from "@/domain/pomodoroTasks";
import { useAppStore } from "@/hooks/useApp";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useLocale } from "@/hooks/useLocale";
import { useTimerControl, useTimerState } from "@/hooks/useTimer";
import { useTimerConfirmations } from "@/hooks/useTimerConfirmations";
import { linkTimerTask } from "@/services/timer.service";
import { LinkedTaskSelector } from "./LinkedTaskSelector";
import { PhaseAlertNotice } from "./PhaseAlertNotice";
import { PomodoroControls } from "./PomodoroControls";
import { PomodoroDial } from "./PomodoroDial";
import { PomodoroSettingsSheet } from "./PomodoroSettingsSheet";
import { TimerLayout } from "./TimerLayout";
import { UpNextRow } from "./UpNextRow";

/** A short screen gives the height of UpNextRow to the dial, and shows the Adjust button beside the task. */
export function PomodoroView() {
  const { t } = useLocale();
  const timerState = useTimerState();
  const hasReconcileError = useAppStore("timer", (state) => state.unreconciledState === state.timerState);
  const isCompact = useIsCompactHeight();
  const { runControl, errorMessage } = useTimerControl();
  const { confirmTaskSwitch } = useTimerConfirmations();
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  const openSettings = () => setIsSettingsOpen(true);

  async function handleTaskSelect(taskId) {
    if (await confirmTaskSwitch(taskId, isInterruptedByLink)) await runControl(linkTimerTask, taskId);
  }

  const controls = (
    <>
      <InlineError message={hasReconcileError ? t("timer.phaseEnd.failed") : errorMessage} />
      <PomodoroControls timerState={timerState} runControl={runControl} />
      {!isCompact && <UpNextRow timerState={timerState} onAdjust={openSettings} />}
    </>
  );

  return (
    <>
      <TimerLayout controls={controls}>
        <PhaseAlertNotice isPhaseStarted={getPhaseStatus(timerState) !== "idle"} />
        <PomodoroDial timerState={timerState} />
        <View style={styles.taskRow}>
          <LinkedTaskSelector style={styles.task} onSelect={handleTaskSelect} />
          {isCompact && (
            <IconButton variant="tinted" icon="options-outline" label={t("timer.adjust")} onPress={openSettings} />
          )}
        </View>
      </TimerLayout>
      {isSettingsOpen && <PomodoroSettingsSheet onClose={() => setIsSettingsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  taskRow: { flexDirection: "row", alignItems: "center", gap: 8 },
  task: { flex: 1 },
});
