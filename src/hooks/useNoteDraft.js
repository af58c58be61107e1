import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { isBlankNote } from "@/domain/notes";
import { deleteNote, saveNote } from "@/services/notes.service";
import { createNoteDraftStore } from "@/store/noteDraft.store";
import { closeScreen } from "./navigation";
import { useServiceContext } from "./useApp";
import { useDiscardGuard } from "./useDiscardGuard";
import { useLocale } from "./useLocale";
import { useUndoableDelete } from "./useUndoableDelete";

/**
 * The state of the note editor. Besides the autosave, it saves when the app or the editor is left. It calls
 * onErase(loadedNote) when the text is erased, because the next save deletes the row.
 */
export function useNoteDraft(loadedNote, onErase) {
  const { t } = useLocale();
  const context = useServiceContext();
  const [store] = useState(() => createNoteDraftStore(context, loadedNote));
  const { note, savedNote, hasSaveFailed, isPaused } = useStore(store);
  const { editNote, saveDraft, replaceNote, pauseAutosave, resumeAutosave } = store.getState();
  const deleteAction = useUndoableDelete(deleteNote, saveNote, t("notes.deleted"));

  // Leaving a note whose text was erased counts as a delete, so that Undo can bring the text back.
  const isErased = isBlankNote(note) && !isBlankNote(loadedNote);
  const allowExit = useDiscardGuard(note !== savedNote || isErased, isErased ? deleteWithUndo : saveDraft);

  useEffect(() => {
    if (isErased) onErase(loadedNote);
  }, [isErased, onErase, loadedNote]);

  // A second editor of the same note, opened through its linked task, can change it while this one is hidden.
  useEffect(() => replaceNote(loadedNote), [replaceNote, loadedNote]);

  // Saving on the return to the foreground as well retries a failed write after storage has been freed.
  useEffect(() => context.platform.appState.subscribe(saveDraft), [context, saveDraft]);

  async function deleteWithUndo() {
    pauseAutosave();
    const { isSuccess } = await deleteAction.run(isErased ? loadedNote : note);
    if (!isSuccess) await resumeAutosave();
    return isSuccess;
  }

  async function deleteAndClose() {
    if (!(await deleteWithUndo())) return;

    allowExit();
    closeScreen("/notes");
  }

  return {
    note,
    savedNote,
    editNote,
    saveDraft,
    hasSaveFailed,
    deleteAndClose,
    isDeleting: isPaused,
    deleteErrorMessage: deleteAction.errorMessage,
  };
}
