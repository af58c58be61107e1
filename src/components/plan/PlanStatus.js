import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useLocale } from "@/hooks/useLocale";
import { ShortfallNotice } from "./ShortfallNotice";

/** States whether the estimated work fits before its deadlines. */
export function PlanStatus({ plan, budget, nowMs, onShowEstimates }) {
  const { t, formatDuration } = useLocale();

  if (plan.shortfalls.length > 0) {
    return <ShortfallNotice plan={plan} dailyGoalMin={budget.dailyGoalMin} nowMs={nowMs} />;
  }

  if (plan.plannedMin === 0) {
    return (
      <Notice
        icon="hourglass"
        tone="accent"
        title={t("plan.noEstimates.title")}
        message={t("plan.noEstimates.message")}
      >
        <Button size="small" label={t("plan.noEstimates.action")} onPress={onShowEstimates} />
      </Notice>
    );
  }

  return (
    <Notice
      icon="checkmark"
      tone="green"
      title={t(plan.unestimatedTasks.length > 0 ? "plan.fits.partialTitle" : "plan.fits.title")}
      message={t("plan.fits.message", { duration: formatDuration(plan.plannedMin), goal: budget.dailyGoalMin })}
    />
  );
}
