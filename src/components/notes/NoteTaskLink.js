import { useNavigation } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { TaskPickerSheet } from "@/components/tasks/TaskPickerSheet";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { closeScreen, openTask } from "@/hooks/navigation";
import { useLocale } from "@/hooks/useLocale";
import { useServiceQuery } from "@/hooks/useServiceQuery";
import { getTaskSummary } from "@/services/tasks.service";
import { TOUCH_TARGET } from "@/theme/metrics";

const TOPICS = ["tasks"];

/** Shows, changes and opens the task that a note is linked to. */
export function NoteTaskLink({ taskId, onChange }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { data: task } = useServiceQuery(getTaskSummary, { taskId }, TOPICS);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleOpenTask() {
    // A note opened from its task returns to that editor, which may hold unsaved changes.
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute?.params?.id === task.id) closeScreen();
    else openTask(task.id);
  }

  return (
    <View style={styles.row}>
      <Chip
        icon="link"
        trailingIcon="chevron-down"
        label={task?.title ?? t("notes.editor.linkTask")}
        accessibilityHint={t("notes.editor.linkHint")}
        style={styles.chip}
        onPress={() => setIsPickerOpen(true)}
      />
      {task && (
        <Button
          variant="plain"
          size="small"
          label={t("notes.editor.openTask")}
          style={styles.openButton}
          onPress={handleOpenTask}
        />
      )}
      {isPickerOpen && <TaskPickerSheet taskId={taskId} onSelect={onChange} onClose={() => setIsPickerOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", minHeight: TOUCH_TARGET },
  chip: { flexShrink: 1 },
  openButton: { paddingRight: 0 },
});
