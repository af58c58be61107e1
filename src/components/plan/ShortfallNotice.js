import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { InlineError } from "@/components/ui/InlineError";
import { Notice } from "@/components/ui/Notice";
import { sumMinutes } from "@/domain/studyPlan";
import { truncateEnd } from "@/domain/truncation";
import { useAction } from "@/hooks/useAction";
import { useLocale } from "@/hooks/useLocale";
import { useUndoSnackbar } from "@/hooks/useUndoSnackbar";
import { updateSettings } from "@/services/settings.service";

const MAX_TITLE_LENGTH = 44;

/** Reports the work that does not fit, and offers the smallest daily goal that would fit it. */
export function ShortfallNotice({ plan: { shortfalls, suggestedGoalMin }, dailyGoalMin, nowMs }) {
  const locale = useLocale();
  const { t, formatMinutes } = locale;
  const showUndoSnackbar = useUndoSnackbar(updateSettings);
  const { run: saveSettings, errorMessage } = useAction(updateSettings, { isExclusive: true });

  async function handleAdoptGoal() {
    const { isSuccess } = await saveSettings({ dailyGoalMin: suggestedGoalMin });
    if (isSuccess) showUndoSnackbar({ message: t("plan.shortfall.adopted", { suggestedGoalMin }) }, { dailyGoalMin });
  }

  const [{ task }] = shortfalls;
  const title = truncateEnd(task.title, MAX_TITLE_LENGTH);
  const count = shortfalls.length;
  const cause = t("plan.shortfall.cause", { count, dailyGoalMin, due: formatDeadline(task.dueAt, nowMs, locale) });
  const remedy = t(suggestedGoalMin ? "plan.shortfall.goalFits" : "plan.shortfall.noGoalFits", { suggestedGoalMin });

  return (
    <>
      <Notice
        icon="warning"
        tone="amber"
        title={t("plan.shortfall.title", { count, title, duration: formatMinutes(sumMinutes(shortfalls)) })}
        message={`${cause} ${remedy}`}
      >
        {suggestedGoalMin && (
          <Button
            size="small"
            tone="amber"
            label={t("plan.shortfall.adopt", { suggestedGoalMin })}
            style={styles.button}
            onPress={handleAdoptGoal}
          />
        )}
      </Notice>
      <InlineError message={errorMessage} />
    </>
  );
}

/** Returns a deadline as it reads within a sentence: "5:00 PM", "Wednesday" or "28 Jan". */
function formatDeadline(dueAt, nowMs, { t, formatDate, formatShortDay, formatTime }) {
  const dayIndex = differenceInCalendarDays(dueAt, nowMs);
  if (dayIndex === 0) return formatTime(dueAt);
  if (dayIndex < 7) return formatDate(dueAt, "weekdayLong");
  return t("plan.shortfall.date", { date: formatShortDay(dueAt, nowMs) });
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
