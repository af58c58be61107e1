import { useState } from "react";
import { removeTokens } from "@/domain/quickEntry";
import { clearUndatedFields, DEFAULT_TASK_FIELDS } from "@/domain/tasks";
import { useQuickEntry } from "./useQuickEntry";

/**
 * Holds the editor's changes on top of task, so that a field the student has not touched follows the database.
 * titleText is the title as typed, and fields is what saveTask receives, with quick entry applied.
 */
export function useTaskDraft(task, { hasQuickEntry, nowMs }) {
  const [changes, setChanges] = useState({});
  const titleText = changes.title ?? task.title;
  const { tokens, deleteTokens, ignoreToken } = useQuickEntry(hasQuickEntry ? titleText : "", nowMs);

  /** A value chosen with a control replaces the words in the title that set the same field. */
  function updateFields(values) {
    const replacedTokens = tokens.filter(({ field }) => (field === "categoryName" ? "categoryId" : field) in values);
    const titleChange = replacedTokens.length > 0 && { title: deleteTokens(replacedTokens) };
    setChanges((previousChanges) => ({ ...previousChanges, ...titleChange, ...values }));
  }

  const fields = {
    ...Object.fromEntries(Object.keys(DEFAULT_TASK_FIELDS).map((field) => [field, task[field]])),
    ...changes,
    ...Object.fromEntries(tokens.map(({ field, value }) => [field, value])),
    title: removeTokens(titleText, tokens),
  };

  return {
    titleText,
    fields: clearUndatedFields(fields),
    tokens,
    hasChanges: Object.keys(changes).some((field) => changes[field] !== task[field]),
    updateFields,
    ignoreToken,
  };
}
