import { router } from "expo-router";
import { useMemo } from "react";
import { PlanList } from "@/components/plan/PlanList";
import { ImportCalendarButton } from "@/components/tasks/ImportCalendarButton";
import { Button } from "@/components/ui/Button";
import { EmptyView } from "@/components/ui/EmptyView";
import { LoadError } from "@/components/ui/LoadError";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { buildStudyPlan } from "@/domain/studyPlan";
import { useAppStore } from "@/hooks/useApp";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useLocale } from "@/hooks/useLocale";
import { useStudyBudget } from "@/hooks/useStudyBudget";

export default function PlanScreen() {
  const { t } = useLocale();
  const loadError = useAppStore("tasks", (state) => state.loadError);
  const reloadTasks = useAppStore("tasks", (state) => state.reloadState);

  return (
    <Screen>
      <StackHeader title={t("plan.title")} />
      {loadError ? <LoadError onRetry={reloadTasks} /> : <PlanContent />}
    </Screen>
  );
}

function PlanContent() {
  const { t } = useLocale();
  const nowMs = useCurrentTime();
  const budget = useStudyBudget();
  const openTasks = useAppStore("tasks", (state) => state.openTasks);
  const plan = useMemo(() => buildStudyPlan(openTasks, budget, nowMs), [openTasks, budget, nowMs]);

  const hasContent = plan.plannedMin > 0 || openTasks.some((task) => task.dueAt !== null);
  if (hasContent) return <PlanList plan={plan} budget={budget} nowMs={nowMs} />;

  return (
    <EmptyView icon="calendar" title={t("plan.empty.title")} message={t("plan.empty.message")}>
      <Button icon="add" label={t("tasks.add")} onPress={() => router.navigate("/task/new")} />
      <ImportCalendarButton />
    </EmptyView>
  );
}
