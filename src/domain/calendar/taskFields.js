import { MAX_LENGTH } from "../limits";

/** Course names often differ only at the end, as in "… Chemistry I" and "… Chemistry II". */
const COURSE_SUFFIX_LENGTH = 10;

export function toTaskTitle(eventTitle) {
  return truncateText(eventTitle, MAX_LENGTH.taskTitle);
}

export function toTaskNotes({ title, description }) {
  return truncateText(prependLongTitle(title, description), MAX_LENGTH.taskNotes);
}

/** Replaces the long title at the start of notes. The student's own text is never cut to make room for it. */
export function replaceTitleInNotes(notes, previousTitle, title) {
  const hasPreviousTitle = isLongTitle(previousTitle) && notes.startsWith(previousTitle);
  const nextNotes = prependLongTitle(title, hasPreviousTitle ? notes.slice(previousTitle.length).trimStart() : notes);
  return nextNotes.length <= MAX_LENGTH.taskNotes ? nextNotes : notes;
}

export function toCategoryName(course) {
  return truncateText(course, MAX_LENGTH.categoryName, COURSE_SUFFIX_LENGTH);
}

function isLongTitle(title) {
  return title.length > MAX_LENGTH.taskTitle;
}

function prependLongTitle(title, text) {
  return isLongTitle(title) ? `${title}\n\n${text}`.trimEnd() : text;
}

/** Shortens text to maxLength with an ellipsis before its last suffixLength characters, splitting no surrogate pair. */
function truncateText(text, maxLength, suffixLength = 0) {
  if (text.length <= maxLength) return text;

  const prefix = text.slice(0, maxLength - suffixLength - 1).replace(/[\uD800-\uDBFF]$/, "");
  const suffix = text.slice(text.length - suffixLength).replace(/^[\uDC00-\uDFFF]/, "");
  return `${prefix.trimEnd()}…${suffix}`;
}
