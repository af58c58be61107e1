import { addDays } from "date-fns/addDays";
import { useState } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { RowGroup } from "@/components/ui/Card";
import { ChoiceList } from "@/components/ui/ChoiceSheet";
import { DateTimePrompt } from "@/components/ui/DateTimePrompt";
import { ListRow } from "@/components/ui/ListRow";
import { toDateOnlyDueAt } from "@/domain/tasks";
import { toTimestamp } from "@/domain/time";
import { useLocale } from "@/hooks/useLocale";

const SHORTCUTS = [
  { labelKey: "common.today", dayOffset: 0 },
  { labelKey: "common.tomorrow", dayOffset: 1 },
  { labelKey: "tasks.due.inOneWeek", dayOffset: 7 },
];

export function DueSheet({ fields, nowMs, onChange, onClose }) {
  const { t, formatDate, formatTime } = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options = SHORTCUTS.map(({ labelKey, dayOffset }) => {
    const dueAt = toDateOnlyDueAt(addDays(nowMs, dayOffset));
    return {
      value: dueAt,
      label: t(labelKey),
      detail: `${formatDate(dueAt, "weekdayDayMonth")}, ${formatTime(dueAt)}`,
    };
  });

  function handleSelect(dueAt) {
    onClose();
    onChange({ dueAt });
  }

  return (
    <BottomSheet title={t("tasks.fields.due")} onClose={onClose}>
      <ChoiceList options={options} value={fields.dueAt} onSelect={handleSelect} />
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          tone="accent"
          label={t("tasks.due.pick")}
          onPress={() => setIsPickerOpen(true)}
        />
        {fields.dueAt !== null && (
          <ListRow
            icon="close-circle-outline"
            tone="error"
            label={t("tasks.due.remove")}
            onPress={() => handleSelect(null)}
          />
        )}
      </RowGroup>
      {isPickerOpen && (
        <DateTimePrompt
          title={t("tasks.due.pickerTitle")}
          mode="datetime"
          value={new Date(fields.dueAt ?? toDateOnlyDueAt(nowMs))}
          onSelect={(date) => handleSelect(toTimestamp(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </BottomSheet>
  );
}
