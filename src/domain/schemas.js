import * as v from "valibot";
import { MAX_LENGTH, RANGE } from "./limits";
import { isCalendarDate, normalizeTimestamp } from "./timestamps";

/** In ascending order of importance. */
export const PRIORITIES = ["low", "medium", "high", "urgent"];
export const REPEAT_RULES = ["daily", "weekly", "biweekly", "monthly"];
export const THEMES = ["light", "dark", "system"];
export const LANGUAGES = ["system", "en", "fr"];
export const WEEK_STARTS = ["mon", "sun"];

const id = v.pipe(v.string(), v.nonEmpty());
// SQLite returns text only up to its first NUL character, which would lose the rest.
const text = v.pipe(
  v.string(),
  v.transform((value) => value.replaceAll("\0", "")),
);
const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
// The second v.string() rejects the null that normalizeTimestamp returns for invalid text.
export const timestamp = v.pipe(v.string(), v.transform(normalizeTimestamp), v.string());

const allowNull = (schema) => v.nullish(schema, null);
const defineText = (maxLength) => v.pipe(text, v.maxLength(maxLength));
const defineRequiredText = (maxLength) => v.pipe(text, v.trim(), v.nonEmpty(), v.maxLength(maxLength));
const defineInteger = ({ min, max }) => v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

export const categorySchema = v.object({
  id,
  name: defineRequiredText(MAX_LENGTH.categoryName),
  color: v.pipe(v.string(), v.hexColor()),
  createdAt: timestamp,
  updatedAt: allowNull(timestamp),
});

export const taskSchema = v.object({
  id,
  title: defineRequiredText(MAX_LENGTH.taskTitle),
  notes: defineText(MAX_LENGTH.taskNotes),
  priority: v.picklist(PRIORITIES),
  categoryId: allowNull(id),
  dueAt: allowNull(timestamp),
  reminderOffsetMin: allowNull(count),
  status: v.picklist(["open", "done"]),
  completedAt: allowNull(timestamp),
  estimateMin: allowNull(defineInteger(RANGE.estimateMin)),
  repeatRule: allowNull(v.picklist(REPEAT_RULES)),
  repeatDays: v.optional(defineInteger(RANGE.repeatDays), 0),
  repeatAnchorAt: allowNull(timestamp),
  hasSuccessor: v.optional(v.boolean(), false),
  createdAt: timestamp,
  updatedAt: timestamp,
});

export const subtaskSchema = v.object({
  id,
  taskId: id,
  title: defineRequiredText(MAX_LENGTH.subtaskTitle),
  done: v.boolean(),
  position: count,
  updatedAt: allowNull(timestamp),
});

export const sessionSchema = v.object({
  id,
  taskId: allowNull(id),
  kind: v.picklist(["pomodoro", "stopwatch"]),
  startedAt: timestamp,
  endedAt: timestamp,
  durationSec: count,
  completed: v.boolean(),
  localDate: allowNull(v.pipe(v.string(), v.check(isCalendarDate))),
  updatedAt: allowNull(timestamp),
});

export const lapSchema = v.object({ id, sessionId: allowNull(id), index: count, splitMs: count, totalMs: count });

export const alarmSchema = v.object({
  id,
  time: v.pipe(v.string(), v.isoTime()),
  label: defineText(MAX_LENGTH.alarmLabel),
  repeatDays: defineInteger(RANGE.repeatDays),
  enabled: v.boolean(),
  sound: v.string(),
  vibrate: v.boolean(),
  snoozeMin: defineInteger(RANGE.snoozeMin),
  taskId: allowNull(id),
  pausedUntil: allowNull(timestamp),
  updatedAt: allowNull(timestamp),
});

export const noteSchema = v.object({
  id,
  title: defineText(MAX_LENGTH.noteTitle),
  body: defineText(MAX_LENGTH.noteBody),
  color: v.string(),
  pinned: v.boolean(),
  taskId: allowNull(id),
  createdAt: timestamp,
  updatedAt: timestamp,
});

export const todoSchema = v.object({
  id,
  text: defineRequiredText(MAX_LENGTH.todoText),
  done: v.boolean(),
  createdAt: timestamp,
  updatedAt: allowNull(timestamp),
});

/** A calendar event as last imported. A null taskId means that the student unchecked it or deleted its task. */
export const calendarEventSchema = v.object({
  id,
  taskId: allowNull(id),
  title: v.string(),
  dueAt: timestamp,
  updatedAt: allowNull(timestamp),
});

export const settingsSchema = v.object({
  theme: v.picklist(THEMES),
  accent: v.string(),
  focusMin: defineInteger(RANGE.focusMin),
  shortBreakMin: defineInteger(RANGE.shortBreakMin),
  longBreakMin: defineInteger(RANGE.longBreakMin),
  roundsBeforeLong: defineInteger(RANGE.roundsBeforeLong),
  autoStartNext: v.boolean(),
  weekStart: v.picklist(WEEK_STARTS),
  dailyGoalMin: defineInteger(RANGE.dailyGoalMin),
  language: v.optional(v.picklist(LANGUAGES), "system"),
});
