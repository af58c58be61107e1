import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { endOfDay } from "date-fns/endOfDay";
import { toDateOnlyDueAt } from "./tasks";
import { toTimestamp } from "./time";
import { getWeekdayIndex, hasWeekday } from "./weekdays";

/**
 * Returns the first occurrence of a repeating task after both nowMs and its dueAt. Occurrences are counted from
 * repeatAnchorAt, so a short month or a daylight saving gap shifts only the occurrence that falls in it.
 */
export function getNextDueAt(task, nowMs) {
  // After a time zone change, the anchor's time of day can be later than that of dueAt, on the same day.
  const afterMs = Math.max(nowMs, endOfDay(task.dueAt));

  for (let index = 0; ; index++) {
    const candidate = getCandidate(task, index);
    if (candidate > afterMs && isRepeatDay(task, candidate)) return toTimestamp(candidate);
  }
}

/** Returns the dueAt that an undated task gets with its rule: the end of the first matching day from nowMs on. */
export function getFirstDueAt({ repeatRule, repeatDays }, nowMs) {
  let day = new Date(nowMs);
  while (!isRepeatDay({ repeatRule, repeatDays }, day)) day = addDays(day, 1);
  return toDateOnlyDueAt(day);
}

export function needsSuccessor({ repeatRule, dueAt, hasSuccessor }) {
  return repeatRule !== null && dueAt !== null && !hasSuccessor;
}

/** Returns { task, subtasks } for the next occurrence of an open task. */
export function buildSuccessor({ task, subtasks, createId, nowMs }) {
  const id = createId();
  const now = toTimestamp(nowMs);

  return {
    task: { ...task, id, dueAt: getNextDueAt(task, nowMs), createdAt: now, updatedAt: now },
    subtasks: subtasks.map((subtask) => ({ ...subtask, id: createId(), taskId: id, done: false, updatedAt: now })),
  };
}

// A backup may omit repeatAnchorAt and repeatDays. The series then follows dueAt and its weekday.
function getCandidate({ repeatRule, repeatDays, repeatAnchorAt, dueAt }, index) {
  const anchorAt = repeatAnchorAt ?? dueAt;
  if (repeatRule === "monthly") return addMonths(anchorAt, index);

  const intervalDays = { daily: 1, weekly: repeatDays === 0 ? 7 : 1, biweekly: 14 }[repeatRule];
  return addDays(anchorAt, index * intervalDays);
}

function isRepeatDay({ repeatRule, repeatDays }, instant) {
  return repeatRule !== "weekly" || repeatDays === 0 || hasWeekday(repeatDays, getWeekdayIndex(instant));
}
