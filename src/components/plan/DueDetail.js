import { isSameDay } from "date-fns/isSameDay";
import { Text } from "@/components/ui/Text";
import { isPastDue } from "@/domain/tasks";
import { useLocale } from "@/hooks/useLocale";

/** Renders "45 min · due Mon", where prefix is "45 min". Either part may be absent. */
export function DueDetail({ prefix, dueAt, nowMs }) {
  const { t, formatShortDay, formatTime } = useLocale();
  const isOverdue = isPastDue(dueAt, nowMs);

  function formatDue() {
    if (isOverdue) return t("plan.overdue");
    return t("plan.due", { due: isSameDay(dueAt, nowMs) ? formatTime(dueAt) : formatShortDay(dueAt, nowMs) });
  }

  return (
    <Text variant="detail" color="textSecondary">
      {prefix}
      {prefix && dueAt ? " · " : null}
      {dueAt && (
        <Text variant="detail" color={isOverdue ? "error" : "textSecondary"}>
          {formatDue()}
        </Text>
      )}
    </Text>
  );
}
