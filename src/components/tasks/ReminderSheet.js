import { ChoiceSheet } from "@/components/ui/ChoiceSheet";
import { useLocale } from "@/hooks/useLocale";
import { useNotificationPrompt } from "@/hooks/useNotificationPrompt";

const HOUR_MIN = 60;
const DAY_MIN = 24 * HOUR_MIN;
const OFFSETS_MIN = [null, 0, 10, 30, HOUR_MIN, 3 * HOUR_MIN, DAY_MIN, 2 * DAY_MIN, 7 * DAY_MIN];

export function ReminderSheet({ fields, onChange, onClose }) {
  const { t } = useLocale();
  const promptForNotifications = useNotificationPrompt();
  // A task from a backup may have any offset.
  const offsetsMin = [...new Set([...OFFSETS_MIN, fields.reminderOffsetMin])];

  function handleSelect(reminderOffsetMin) {
    onChange({ reminderOffsetMin });
    if (reminderOffsetMin !== null) promptForNotifications("reminder");
  }

  return (
    <ChoiceSheet
      title={t("tasks.fields.reminder")}
      options={offsetsMin.map((value) => ({ value, label: formatReminderOffset(value, t) }))}
      value={fields.reminderOffsetMin}
      onSelect={handleSelect}
      onClose={onClose}
    />
  );
}

export function formatReminderOffset(offsetMin, t) {
  if (offsetMin === null) return t("tasks.reminder.none");
  if (offsetMin === 0) return t("tasks.reminder.atDueTime");
  if (offsetMin % DAY_MIN === 0) return t("tasks.reminder.daysBefore", { count: offsetMin / DAY_MIN });
  if (offsetMin % HOUR_MIN === 0) return t("tasks.reminder.hoursBefore", { count: offsetMin / HOUR_MIN });
  return t("tasks.reminder.minutesBefore", { minutes: offsetMin });
}
