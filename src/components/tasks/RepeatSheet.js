import { useState } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { ChoiceList } from "@/components/ui/ChoiceSheet";
import { Text } from "@/components/ui/Text";
import { WeekdayToggles } from "@/components/ui/WeekdayToggles";
import { getFirstDueAt } from "@/domain/repeats";
import { REPEAT_RULES } from "@/domain/schemas";
import { getWeekdayIndex, toggleWeekday } from "@/domain/weekdays";
import { useLocale } from "@/hooks/useLocale";

export function RepeatSheet({ fields, nowMs, onChange, onClose }) {
  const { t } = useLocale();
  const [initialDueAt] = useState(fields.dueAt);
  const options = [null, ...REPEAT_RULES].map((value) => ({ value, label: t(`tasks.repeat.${value ?? "never"}`) }));

  /** A series needs a first due date, so a task that had none takes it from the rule. */
  function applyRepeat(repeat) {
    onChange({ ...repeat, dueAt: initialDueAt ?? (repeat.repeatRule && getFirstDueAt(repeat, nowMs)) });
  }

  function handleSelectRule(repeatRule) {
    const dueWeekday = toggleWeekday(0, getWeekdayIndex(initialDueAt ?? nowMs));
    applyRepeat({ repeatRule, repeatDays: repeatRule === "weekly" ? fields.repeatDays || dueWeekday : 0 });
  }

  function handleChangeDays(repeatDays) {
    if (repeatDays !== 0) applyRepeat({ repeatRule: "weekly", repeatDays });
  }

  return (
    <BottomSheet title={t("tasks.fields.repeat")} onClose={onClose}>
      <ChoiceList options={options} value={fields.repeatRule} onSelect={handleSelectRule} />
      {fields.repeatRule === "weekly" && <WeekdayToggles repeatDays={fields.repeatDays} onChange={handleChangeDays} />}
      <Text variant="detail" color="textSecondary" isCentered>
        {t("tasks.repeat.explanation")}
      </Text>
      <Button label={t("common.done")} onPress={onClose} />
    </BottomSheet>
  );
}
