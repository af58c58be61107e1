import { StyleSheet, View } from "react-native";
import { PomodoroView } from "@/components/timer/PomodoroView";
import { StopwatchView } from "@/components/timer/StopwatchView";
import { InlineError } from "@/components/ui/InlineError";
import { LoadError } from "@/components/ui/LoadError";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { TabHeader } from "@/components/ui/TabHeader";
import { useAction } from "@/hooks/useAction";
import { useAppStore } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { useStudyBudget } from "@/hooks/useStudyBudget";
import { useTimerState } from "@/hooks/useTimer";
import { useTimerNotificationPrompt } from "@/hooks/useTimerNotificationPrompt";
import { setTimerMode } from "@/services/timer.service";
import { SCREEN_MARGIN } from "@/theme/metrics";

const VIEWS_BY_MODE = { pomodoro: PomodoroView, stopwatch: StopwatchView };

export default function TimerScreen() {
  const { t } = useLocale();
  const { mode } = useTimerState();
  const { dailyGoalMin, studiedMin } = useStudyBudget();
  const loadError = useAppStore("timer", (state) => state.loadError);
  const reloadState = useAppStore("timer", (state) => state.reloadState);
  const { run: selectMode, errorMessage } = useAction(setTimerMode);
  const ModeView = VIEWS_BY_MODE[mode];
  useTimerNotificationPrompt();

  return (
    <Screen isTab>
      <TabHeader
        icon="timer"
        title={t("common.tabs.timer")}
        subtitle={t("common.todayProgress", { minutes: studiedMin, goal: dailyGoalMin })}
      />
      <View style={styles.modes}>
        <SegmentedControl
          label={t("timer.modeLabel")}
          options={Object.keys(VIEWS_BY_MODE).map((value) => ({ value, label: t(`timer.modes.${value}`) }))}
          value={mode}
          onChange={selectMode}
        />
        <InlineError message={errorMessage} />
      </View>
      {loadError ? <LoadError onRetry={reloadState} /> : <ModeView />}
    </Screen>
  );
}

const styles = StyleSheet.create({ modes: { paddingHorizontal: SCREEN_MARGIN } });
