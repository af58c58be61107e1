import { useMemo, useState } from "react";
import { usePlatform } from "./useApp";

/** Holds the editor's subtask list on top of storedSubtasks, and the text of its "Add subtask" field. */
export function useSubtaskDraft(storedSubtasks) {
  const { createId } = usePlatform();
  const [editedSubtasks, setSubtasks] = useState(null);
  const [newTitle, setNewTitle] = useState("");

  // Checking a stored subtask is written at once, so its done flag always comes from the database.
  const subtasks = useMemo(
    () =>
      (editedSubtasks ?? storedSubtasks).map(({ id, title, done }) => ({
        id,
        title,
        done: storedSubtasks.find((subtask) => subtask.id === id)?.done ?? done,
      })),
    [editedSubtasks, storedSubtasks],
  );
  const hasNewTitle = newTitle.trim() !== "";

  /** Moves the text of the "Add subtask" field to the end of the list, and returns the list. */
  function submitNewTitle() {
    if (!hasNewTitle) return subtasks;

    const nextSubtasks = [...subtasks, { id: createId(), title: newTitle.trim(), done: false }];
    setSubtasks(nextSubtasks);
    setNewTitle("");
    return nextSubtasks;
  }

  return {
    subtasks,
    newTitle,
    hasChanges: hasNewTitle || serializeSubtasks(subtasks) !== serializeSubtasks(storedSubtasks),
    setSubtasks,
    setNewTitle,
    submitNewTitle,
  };
}

function serializeSubtasks(subtasks) {
  return JSON.stringify(subtasks, ["id", "title"]);
}
