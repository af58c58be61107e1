import { MAX_LENGTH } from "../limits";
import { truncateEnd, truncateMiddle } from "../truncation";

/** Course names often differ only at the end, as in "… Chemistry I" and "… Chemistry II". */
const COURSE_SUFFIX_LENGTH = 10;

export function toTaskTitle(eventTitle) {
  return truncateEnd(eventTitle, MAX_LENGTH.taskTitle);
}

export function toTaskNotes({ title, description }) {
  return truncateEnd(prependLongTitle(title, description), MAX_LENGTH.taskNotes);
}

/** Replaces the long title at the start of notes. The student's own text is never cut to make room for it. */
export function replaceTitleInNotes(notes, previousTitle, title) {
  const hasPreviousTitle = isLongTitle(previousTitle) && notes.startsWith(previousTitle);
  const nextNotes = prependLongTitle(title, hasPreviousTitle ? notes.slice(previousTitle.length).trimStart() : notes);
  return nextNotes.length <= MAX_LENGTH.taskNotes ? nextNotes : notes;
}

export function toCategoryName(course) {
  return truncateMiddle(course, MAX_LENGTH.categoryName, COURSE_SUFFIX_LENGTH);
}

function isLongTitle(title) {
  return title.length > MAX_LENGTH.taskTitle;
}

function prependLongTitle(title, text) {
  return isLongTitle(title) ? `${title}\n\n${text}`.trimEnd() : text;
}
