import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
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

/** Today's minutes against the goal, and the task to focus on next. The card opens the study plan. */
export function GoalCard() {
  const { t, formatMinutes } = useLocale();
  const { colors } = useTheme();
  const nowMs = useCurrentTime();
  const budget = useStudyBudget();
  const openTasks = useAppStore("tasks", (state) => state.openTasks);
  const { startFocus, errorMessage } = useStartFocus();

  const planItem = findFirstPlanItem(openTasks, budget, nowMs);
  const nextTask = planItem?.task ?? openTasks[0];
  const progress = Math.min(1, budget.studiedMin / budget.dailyGoalMin);

  return (
    <View>
      <Card style={[styles.card, { backgroundColor: colors.container }]}>
        <Touchable
          accessibilityHint={t("plan.goal.hint")}
          style={styles.summary}
          onPress={() => router.navigate("/plan")}
        >
          <ProgressRing size={48} strokeWidth={6} progress={progress} trackColor="surface">
            {progress === 1 && <Icon name="checkmark" size={22} color="primary" />}
          </ProgressRing>
          <View style={styles.labels}>
            <View style={styles.heading}>
              <Text variant="rowTitle" color="onContainer" isTabular style={styles.title}>
                {t("common.todayProgress", { minutes: budget.studiedMin, goal: budget.dailyGoalMin })}
              </Text>
              <Icon name="chevron-forward" size={15} color="onContainer" />
            </View>
            <Text variant="detail" color="textSecondary" numberOfLines={2}>
              {nextTask ? t("plan.goal.next", { title: nextTask.title }) : t("plan.goal.noTasks")}
              {planItem && ` · ${formatMinutes(planItem.minutes)}`}
            </Text>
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
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: 0, paddingRight: 14 },
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, padding: 14, paddingRight: 8 },
  labels: { flex: 1 },
  heading: { flexDirection: "row", alignItems: "center", gap: 3 },
  title: { flexShrink: 1 },
});
