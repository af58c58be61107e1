import { isSameDay } from "date-fns/isSameDay";
import { useState } from "react";
import { Keyboard } from "react-native";
import { TaskPickerSheet } from "@/components/tasks/TaskPickerSheet";
import { RowGroup } from "@/components/ui/Card";
import { DateTimePrompt } from "@/components/ui/DateTimePrompt";
import { ListRow } from "@/components/ui/ListRow";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useLocale } from "@/hooks/useLocale";
import { useServiceQuery } from "@/hooks/useServiceQuery";
import { getTaskSummary } from "@/services/tasks.service";

const TOPICS = ["tasks"];

/** The task, date and start of a session, with the end that follows from them. */
export function SessionFields({ draft, style, onTaskChange, onDateChange, onTimeChange }) {
  const { t, formatDateTime, formatDay, formatTime } = useLocale();
  const nowMs = useCurrentTime();
  const { taskId, startedAt, endedAt } = draft;
  const { data: task } = useServiceQuery(getTaskSummary, { taskId }, TOPICS);
  const [pickerName, setPickerName] = useState(null);
  const closePicker = () => setPickerName(null);

  function openPicker(name) {
    Keyboard.dismiss();
    setPickerName(name);
  }

  return (
    <>
      <RowGroup style={style}>
        <ListRow
          icon="checkbox-outline"
          label={t("stats.editor.task")}
          value={task === null ? t("common.taskPicker.none") : task?.title}
          onPress={() => openPicker("task")}
        />
        <ListRow
          icon="calendar-outline"
          label={t("stats.editor.date")}
          value={formatDay(startedAt, nowMs)}
          onPress={() => openPicker("date")}
        />
        <ListRow
          icon="play-outline"
          label={t("stats.editor.start")}
          value={formatTime(startedAt)}
          onPress={() => openPicker("time")}
        />
        <ListRow
          accessible
          icon="flag-outline"
          label={t("stats.editor.end")}
          value={isSameDay(startedAt, endedAt) ? formatTime(endedAt) : formatDateTime(endedAt, nowMs)}
        />
      </RowGroup>
      {pickerName === "task" && <TaskPickerSheet taskId={taskId} onSelect={onTaskChange} onClose={closePicker} />}
      {pickerName === "date" && (
        <DateTimePrompt
          title={t("stats.editor.date")}
          mode="date"
          value={new Date(startedAt)}
          maximumDate={new Date(nowMs)}
          onSelect={onDateChange}
          onClose={closePicker}
        />
      )}
      {pickerName === "time" && (
        <DateTimePrompt
          title={t("stats.editor.start")}
          mode="time"
          value={new Date(startedAt)}
          onSelect={onTimeChange}
          onClose={closePicker}
        />
      )}
    </>
  );
}
