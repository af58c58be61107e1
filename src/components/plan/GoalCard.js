import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { IconLabel } from "@/components/tasks/IconLabel";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { InlineError } from "@/components/ui/InlineError";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { findFirstPlanItem } from "@/domain/studyCapacity";
import { useAppStore } from "@/hooks/useApp";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useLocale } from "@/hooks/useLocale";
import { useStartFocus } from "@/hooks/useStartFocus";
import { useStudyBudget } from "@/hooks/useStudyBudget";
import { useTheme } from "@/hooks/useTheme";

/** Below this width the ring shrinks, so that the heading keeps to one line. */
const COMPACT_WINDOW_WIDTH = 360;

/** Today's minutes against the goal, and the task to focus on next. The card opens the study plan. */
export const GoalCard = memo(function GoalCardContent() {
  const { t } = useLocale();
  const { colors } = useTheme();
  const isCompact = useWindowDimensions().width < COMPACT_WINDOW_WIDTH;
  const nowMs = useCurrentTime();
  const budget = useStudyBudget();
  const openTasks = useAppStore("tasks", (state) => state.openTasks);
  const { startFocus, errorMessage } = useStartFocus();

  const planItem = findFirstPlanItem(openTasks, budget, nowMs);
  const nextTask = planItem?.task ?? openTasks[0];
  const progress = Math.min(1, budget.studiedMin / budget.dailyGoalMin);

  return (
    <View>
      <Card style={[styles.card, isCompact && styles.compactCard, { backgroundColor: colors.container }]}>
        <Touchable
          accessibilityHint={t("plan.goal.hint")}
          style={[styles.summary, isCompact && styles.compactSummary]}
          onPress={() => router.navigate("/plan")}
        >
          <ProgressRing
            size={isCompact ? 32 : 48}
            strokeWidth={isCompact ? 5 : 6}
            progress={progress}
            trackColor="surface"
          >
            {progress === 1 && <Icon name="checkmark" size={22} color="primary" />}
          </ProgressRing>
          <View style={styles.labels}>
            <View style={styles.heading}>
              <Text
                variant={isCompact ? "body" : "rowTitle"}
                weight="semibold"
                color="onContainer"
                isTabular
                style={styles.title}
              >
                {t("common.todayProgress", { minutes: budget.studiedMin, goal: budget.dailyGoalMin })}
              </Text>
              <Icon name="chevron-forward" size={15} color="onContainer" />
            </View>
            <NextTask task={nextTask} plannedMin={planItem?.minutes} />
          </View>
        </Touchable>
        {nextTask && (
          <IconButton
            icon="play"
            variant="solid"
            label={t("plan.focusOn", { title: nextTask.title })}
            onPress={() => startFocus(nextTask.id)}
          />
        )}
      </Card>
      <InlineError message={errorMessage} />
    </View>
  );
});

/** The minutes move below a title that leaves no room for them. */
function NextTask({ task, plannedMin }) {
  const { t, formatMinutes } = useLocale();

  return (
    <View style={styles.nextTask}>
      <Text variant="detail" color="textSecondary" numberOfLines={1} style={styles.title}>
        {task ? t("plan.goal.next", { title: task.title }) : t("plan.goal.noTasks")}
      </Text>
      {plannedMin > 0 && <IconLabel icon="timer-outline" text={formatMinutes(plannedMin)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: 0, paddingRight: 14 },
  compactCard: { paddingRight: 10 },
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, padding: 14, paddingRight: 8 },
  compactSummary: { gap: 10, paddingLeft: 12, paddingRight: 4 },
  labels: { flex: 1 },
  heading: { flexDirection: "row", alignItems: "center", gap: 3 },
  title: { flexShrink: 1 },
  nextTask: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
