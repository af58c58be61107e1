import { MAX_LENGTH } from "./limits";

/** The last word if it is short enough to drop, or else half of a surrogate pair. */
const INCOMPLETE_SUFFIX = /\s+\S{0,20}$|[\uD800-\uDBFF]$/;

/** Returns { title, notes } for the task made from a todo. Text that exceeds a title is kept whole in notes. */
export function toTaskFields(todoText) {
  const text = todoText.trim();
  if (text.length <= MAX_LENGTH.taskTitle) return { title: text, notes: "" };

  const prefix = text.slice(0, MAX_LENGTH.taskTitle - 1).replace(INCOMPLETE_SUFFIX, "");
  return { title: `${prefix}…`, notes: text };
}
