import { useState } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";
import { MAX_LENGTH } from "@/domain/limits";
import { openTask } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useAppStore } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { useUndoableDelete } from "@/hooks/useUndoableDelete";
import { convertTodoToTask, deleteTodo, restoreTodos, updateTodo } from "@/services/todos.service";

/** Edits a todo, { id, text }, deletes it or turns it into a task. */
export function TodoEditorSheet({ todo, onClose }) {
  const { t } = useLocale();
  const showSnackbar = useAppStore("snackbars", (state) => state.showSnackbar);
  const [text, setText] = useState(todo.text);
  const saveAction = useAction(updateTodo, { isExclusive: true });
  const convertAction = useAction(convertTodoToTask, { isExclusive: true });
  const deleteAction = useUndoableDelete(deleteTodo, restoreTodos, t("notes.todos.deleted"), { isExclusive: true });

  function handleChangeText(nextText) {
    setText(nextText.replace(/\n/g, " "));
    saveAction.clearError();
    convertAction.clearError();
  }

  async function handleSave() {
    const { isSuccess } = await saveAction.run(todo.id, { text });
    if (isSuccess) onClose();
  }

  async function handleConvert() {
    const { isSuccess, value: taskId } = await convertAction.run(todo.id, text);
    if (!isSuccess) return;

    onClose();
    showSnackbar({ message: t("notes.todos.converted") });
    openTask(taskId);
  }

  async function handleDelete() {
    const { isSuccess } = await deleteAction.run(todo.id);
    if (isSuccess) onClose();
  }

  return (
    <BottomSheet title={t("notes.todos.edit")} hasUnsavedChanges={text !== todo.text} onClose={onClose}>
      <TextField
        label={t("notes.todos.text")}
        value={text}
        maxLength={MAX_LENGTH.todoText}
        errorMessage={saveAction.errorMessage ?? convertAction.errorMessage ?? deleteAction.errorMessage}
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSave}
      />
      <Button label={t("common.save")} onPress={handleSave} />
      <Button variant="tinted" icon="checkbox-outline" label={t("notes.todos.convert")} onPress={handleConvert} />
      <Button
        variant="plain"
        tone="error"
        icon="trash-outline"
        label={t("notes.todos.delete")}
        onPress={handleDelete}
      />
    </BottomSheet>
  );
}
