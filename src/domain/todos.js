import { MAX_LENGTH } from "./limits";
import { truncateEnd } from "./truncation";

/** Returns { title, notes } for the task made from a todo. Text that exceeds a title is kept whole in notes. */
export function toTaskFields(todoText) {
  const text = todoText.trim();
  const title = truncateEnd(text, MAX_LENGTH.taskTitle);
  return { title, notes: title === text ? "" : text };
}
