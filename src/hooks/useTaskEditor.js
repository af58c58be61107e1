import { router } from "expo-router";
import { useRef } from "react";
import { MAX_LENGTH } from "@/domain/limits";
import { saveTask, setSubtaskDone } from "@/services/tasks.service";
import { closeScreen } from "./navigation";
import { useAction } from "./useAction";
import { useAppStore } from "./useApp";
import { useDiscardGuard } from "./useDiscardGuard";
import { useLocale } from "./useLocale";
import { useStartFocus } from "./useStartFocus";
import { useTaskActions } from "./useTaskActions";

/** The commands of the task editor. draft and subtaskDraft come from useTaskDraft and useSubtaskDraft. */
export function useTaskEditor(task, draft, subtaskDraft) {
  const { t } = useLocale();
  const requestConfirmation = useAppStore("overlays", (state) => state.requestConfirmation);
  const saveAction = useAction(saveTask);
  const checkAction = useAction(setSubtaskDone);
  const taskActions = useTaskActions();
  const focus = useStartFocus();
  const allowExit = useDiscardGuard(draft.hasChanges || subtaskDraft.hasChanges);
  // Stays set after a command that closes the editor, whose buttons can be tapped until it has slid out.
  const isLocked = useRef(false);

  function saveDraft() {
    return saveAction.run({ ...draft.fields, id: task.id, subtasks: subtaskDraft.submitNewTitle() });
  }

  /** Runs steps in order, each with the task's id, and closes the editor if they all succeed. */
  async function runAndClose(...steps) {
    if (isLocked.current) return;

    isLocked.current = true;
    for (const runStep of steps) {
      const { isSuccess } = await runStep(task.id);
      if (!isSuccess) {
        isLocked.current = false;
        return;
      }
    }
    allowExit();
    closeScreen();
  }

  async function saveAndStartFocus() {
    if (isLocked.current) return;

    isLocked.current = true;
    const { isSuccess } = await saveDraft();
    if (isSuccess) {
      const restoreGuard = allowExit();
      if (await focus.startFocus(task.id)) return;

      // The editor stays open, and a new task is a stored one from here on.
      restoreGuard();
      router.setParams({ id: task.id });
    }
    isLocked.current = false;
  }

  async function checkSubtask(subtaskId, done) {
    const subtasks = subtaskDraft.subtasks.map((subtask) =>
      subtask.id === subtaskId ? { ...subtask, done } : subtask,
    );
    if (task.subtasks.some(({ id }) => id === subtaskId)) {
      const { isSuccess } = await checkAction.run(subtaskId, done);
      if (!isSuccess) return;
    } else {
      subtaskDraft.setSubtasks(subtasks);
    }

    if (task.status === "open" && subtasks.every((subtask) => subtask.done)) await offerCompletion();
  }

  async function offerCompletion() {
    const isConfirmed = await requestConfirmation({
      title: t("tasks.donePrompt.title"),
      message: t("tasks.donePrompt.message"),
      confirmLabel: t("tasks.markDone"),
      cancelLabel: t("common.notNow"),
    });
    if (isConfirmed) await runAndClose(saveDraft, taskActions.completeTask);
  }

  /** An error about a blank title lasts only until that title is filled in. */
  function getSaveError() {
    if (saveAction.errorField === "title" && draft.fields.title.length <= MAX_LENGTH.taskTitle) return null;
    if (!saveAction.errorField?.startsWith("subtasks.")) return saveAction.errorMessage;
    return subtaskDraft.subtasks.some(isBlank) ? t("tasks.subtasks.nameRequired") : null;
  }

  return {
    saveAndClose: () => runAndClose(saveDraft),
    completeAndClose: () => runAndClose(saveDraft, taskActions.completeTask),
    deleteAndClose: () => runAndClose(taskActions.deleteTask),
    reopenTask: () => taskActions.reopenTask(task.id),
    saveAndStartFocus,
    checkSubtask,
    titleError: saveAction.errorField === "title" && isBlank(draft.fields) ? t("tasks.editor.titleRequired") : null,
    errorMessage: getSaveError() ?? checkAction.errorMessage ?? taskActions.errorMessage ?? focus.errorMessage,
  };
}

function isBlank({ title }) {
  return title.trim() === "";
}
