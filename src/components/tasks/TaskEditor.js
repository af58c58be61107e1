import { StyleSheet } from "react-native";
import { useAnimatedRef } from "react-native-reanimated";
import { TaskNotes } from "@/components/notes/TaskNotes";
import { TaskSessions } from "@/components/sessions/TaskSessions";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { InlineError } from "@/components/ui/InlineError";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { StackHeader } from "@/components/ui/StackHeader";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useLocale } from "@/hooks/useLocale";
import { usePriorityOptions } from "@/hooks/usePriorityOptions";
import { useSubtaskDraft } from "@/hooks/useSubtaskDraft";
import { useTaskDraft } from "@/hooks/useTaskDraft";
import { useTaskEditor } from "@/hooks/useTaskEditor";
import { CARD_GAP, SCREEN_MARGIN } from "@/theme/metrics";
import { SubtaskSection } from "./SubtaskSection";
import { TaskFieldRows } from "./TaskFieldRows";
import { TaskTextFields } from "./TaskTextFields";

/** task has the form that getTaskDetail returns. With isNew it is not stored yet. */
export function TaskEditor({ task, isNew = false }) {
  const { t, formatDateTime } = useLocale();
  const nowMs = useCurrentTime();
  const priorityOptions = usePriorityOptions();
  const scrollRef = useAnimatedRef();
  const draft = useTaskDraft(task, { hasQuickEntry: isNew, nowMs });
  const subtaskDraft = useSubtaskDraft(task.subtasks);
  const editor = useTaskEditor(task, draft, subtaskDraft);
  const isDone = task.status === "done";

  const footer = isDone ? (
    <Button variant="tinted" icon="arrow-undo" label={t("tasks.reopen")} onPress={editor.reopenTask} />
  ) : (
    <Button icon="play" label={t("common.startFocus")} onPress={editor.saveAndStartFocus} />
  );

  return (
    <Screen footer={footer}>
      <StackHeader title={t(isNew ? "tasks.editor.newTitle" : "tasks.editor.title")}>
        <Button size="small" label={t("common.save")} onPress={editor.saveAndClose} />
      </StackHeader>
      <InlineError message={editor.errorMessage} style={styles.error} />
      <ScrollBody ref={scrollRef}>
        {isDone && (
          <Tag
            tone="green"
            label={t("tasks.editor.completedAt", { time: formatDateTime(task.completedAt, nowMs) })}
            style={styles.status}
          />
        )}
        <TaskTextFields draft={draft} isNew={isNew} titleError={editor.titleError} nowMs={nowMs} />
        <SegmentedControl
          label={t("tasks.fields.priority")}
          options={priorityOptions}
          value={draft.fields.priority}
          style={styles.priority}
          onChange={(priority) => draft.updateFields({ priority })}
        />
        <TaskFieldRows fields={draft.fields} task={task} nowMs={nowMs} onChange={draft.updateFields} />
        <SubtaskSection subtaskDraft={subtaskDraft} scrollRef={scrollRef} onCheck={editor.checkSubtask} />
        {isNew ? (
          <Text variant="detail" color="textSecondary" isCentered style={styles.hint}>
            {t("tasks.quickEntry.hint")}
          </Text>
        ) : (
          <>
            <TaskSessions taskId={task.id} />
            <TaskNotes taskId={task.id} />
            <RowGroup style={styles.actions}>
              {!isDone && (
                <ListRow
                  icon="checkmark-circle-outline"
                  tone="green"
                  label={t("tasks.markDone")}
                  onPress={editor.completeAndClose}
                />
              )}
              <ListRow icon="trash-outline" tone="error" label={t("tasks.delete")} onPress={editor.deleteAndClose} />
            </RowGroup>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: SCREEN_MARGIN },
  status: { alignSelf: "flex-start", marginLeft: 4, marginTop: 4 },
  priority: { marginBottom: CARD_GAP },
  hint: { marginTop: 24, paddingHorizontal: 8 },
  actions: { marginTop: 24 },
});
