import { router } from "expo-router";
import { useState } from "react";
import { PomodoroSettingsSheet } from "@/components/timer/PomodoroSettingsSheet";
import { RowGroup } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { WEEK_STARTS } from "@/domain/schemas";
import { useAppStore, useSettings } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { DailyGoalSheet } from "./DailyGoalSheet";
import { SettingChoiceRow } from "./SettingChoiceRow";

export function StudyCard() {
  const { t, formatMinutes, formatNumber } = useLocale();
  const { focusMin, shortBreakMin, longBreakMin, dailyGoalMin } = useSettings();
  const categoryCount = useAppStore("categories", (state) => state.categories.length);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="timer-outline"
          label={t("settings.pomodoro")}
          value={[focusMin, shortBreakMin, longBreakMin].join(" · ")}
          onPress={() => setOpenSheet("pomodoro")}
        />
        <ListRow
          icon="flag-outline"
          label={t("settings.dailyGoal")}
          value={formatMinutes(dailyGoalMin)}
          onPress={() => setOpenSheet("dailyGoal")}
        />
        <SettingChoiceRow
          field="weekStart"
          icon="calendar-outline"
          label={t("settings.weekStart")}
          options={WEEK_STARTS.map((value) => ({ value, label: t(`settings.weekStarts.${value}`) }))}
        />
        <ListRow
          icon="pricetags-outline"
          label={t("categories.title")}
          value={formatNumber(categoryCount)}
          onPress={() => router.navigate("/categories")}
        />
        <ListRow
          icon="school-outline"
          label={t("calendar.title")}
          onPress={() => router.navigate("/calendar-import")}
        />
      </RowGroup>
      {openSheet === "pomodoro" && <PomodoroSettingsSheet onClose={closeSheet} />}
      {openSheet === "dailyGoal" && <DailyGoalSheet onClose={closeSheet} />}
    </>
  );
}
