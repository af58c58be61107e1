import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { getStopwatchOriginMs, getStopwatchSeconds } from "@/domain/stopwatch";
import { SECOND_MS } from "@/domain/time";
import { formatElapsedTime, getRunningMode } from "@/domain/timerClock";
import { openTab } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useAppStore } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { useTheme } from "@/hooks/useTheme";
import { useTimerState } from "@/hooks/useTimer";
import { usePhaseTone } from "@/hooks/useTimerAppearance";
import { setTimerMode } from "@/services/timer.service";
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, TOUCH_TARGET } from "@/theme/metrics";
import { Countdown } from "./Countdown";
import { Ticker } from "./Ticker";

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

/** Sits above the tab bar while a timer runs out of sight, and opens that timer. */
export function RunningTimerBar({ isTimerTabActive }) {
  const timerState = useTimerState();
  const { run: selectMode } = useAction(setTimerMode);
  const runningMode = getRunningMode(timerState);
  if (runningMode === null || (isTimerTabActive && runningMode === timerState.mode)) return null;

  function handlePress() {
    if (runningMode !== timerState.mode) selectMode(runningMode);
    openTab("/timer");
  }

  const ModeBar = runningMode === "pomodoro" ? PomodoroBar : StopwatchBar;
  return <ModeBar timerState={timerState} onPress={handlePress} />;
}

function PomodoroBar({ timerState, onPress }) {
  const { t } = useLocale();
  const { phase } = timerState;
  const taskTitle = useAppStore("timer", (state) => state.linkedTask?.title);
  const tone = usePhaseTone(phase);
  const isFocus = phase === "focus";

  return (
    <Bar
      icon={isFocus ? "timer" : "cafe"}
      tone={tone}
      name={t(`timer.phases.${phase}`)}
      detail={isFocus ? taskTitle : null}
      onPress={onPress}
    >
      <Countdown {...TEXT_PROPS} timerState={timerState} variant="heading" />
    </Bar>
  );
}

function StopwatchBar({ timerState, onPress }) {
  const { t } = useLocale();

  return (
    <Bar icon="stopwatch" tone="accent" name={t("timer.modes.stopwatch")} onPress={onPress}>
      <Text {...TEXT_PROPS} role="timer" variant="heading" isTabular>
        <Ticker intervalMs={SECOND_MS} originMs={getStopwatchOriginMs(timerState)}>
          {(nowMs) => formatElapsedTime(getStopwatchSeconds(timerState, nowMs))}
        </Ticker>
      </Text>
    </Bar>
  );
}

function Bar({ icon, tone, name, detail, onPress, children }) {
  const { t } = useLocale();
  const { colors, tones } = useTheme();
  const { container, onContainer } = tones[tone];

  return (
    <View style={[styles.bar, { backgroundColor: container, borderTopColor: colors.border }]}>
      <Touchable aria-label={t("timer.openRunning", { name })} style={styles.content} onPress={onPress}>
        <IconTile icon={icon} tone={tone} size={28} />
        <Text {...TEXT_PROPS} color="textSecondary" style={styles.labels}>
          <Text {...TEXT_PROPS} weight="semibold" color={onContainer}>
            {name}
          </Text>
          {detail ? ` · ${detail}` : null}
        </Text>
        {children}
        <Icon name="chevron-forward" size={17} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  content: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: 10,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SCREEN_MARGIN,
  },
  labels: { flex: 1 },
});
