import { startOfTomorrow } from "date-fns/startOfTomorrow";
import { subDays } from "date-fns/subDays";
import { useState } from "react";
import { RowGroup } from "@/components/ui/Card";
import { DateTimePrompt } from "@/components/ui/DateTimePrompt";
import { ListRow } from "@/components/ui/ListRow";
import { getNextRingMs, getPausedUntil, isPaused } from "@/domain/alarms";
import { useAlarmText } from "@/hooks/useAlarmText";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useLocale } from "@/hooks/useLocale";
import { AlarmStatusRow } from "./AlarmStatusRow";

/** Skips or pauses a repeating alarm. onChange receives the new pausedUntil. */
export function PauseOptions({ alarm, onChange }) {
  const { t, formatDay } = useLocale();
  const { formatPause } = useAlarmText();
  const nowMs = useCurrentTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const nextRingMs = getNextRingMs(alarm, nowMs);
  const tomorrow = startOfTomorrow();

  return (
    <>
      <RowGroup>
        <ListRow
          icon="play-skip-forward-outline"
          tone="accent"
          label={t("alarms.skipNext")}
          value={formatDay(nextRingMs, nowMs)}
          onPress={() => onChange(getPausedUntil(alarm, nextRingMs))}
        />
        <ListRow
          icon="calendar-outline"
          tone="accent"
          label={t("alarms.pauseUntil")}
          onPress={() => setIsPickerOpen(true)}
        />
        {isPaused(alarm, nowMs) && (
          <AlarmStatusRow
            icon="pause"
            message={formatPause(alarm, nowMs)}
            actionLabel={t("alarms.resume")}
            onPress={() => onChange(null)}
          />
        )}
      </RowGroup>
      {isPickerOpen && (
        <DateTimePrompt
          title={t("alarms.resumeOn")}
          mode="date"
          value={new Date(Math.max(nextRingMs, tomorrow))}
          minimumDate={tomorrow}
          onSelect={(resumeDate) => onChange(getPausedUntil(alarm, subDays(resumeDate, 1)))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
