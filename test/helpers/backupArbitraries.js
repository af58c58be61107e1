import * as fc from "fast-check";
import { MAX_LENGTH, RANGE } from "@/domain/limits";
import { LANGUAGES, PRIORITIES, REPEAT_RULES, THEMES, WEEK_STARTS } from "@/domain/schemas";

// Few ids and versions, so that two generated databases share rows and tie.
const id = fc.constantFrom("a", "b", "c", "007", "__proto__");
const updatedAt = fc.constantFrom("2027-01-01T08:00:00.000Z", "2027-01-01T08:00:00.001Z", "2027-01-09T08:00:00.000Z");

const count = fc.nat();
const timestamp = fc
  .date({ min: new Date("2020-01-01"), max: new Date("2030-01-01"), noInvalidDate: true })
  .map((date) => date.toISOString());
const character = fc.oneof(
  fc.string({ unit: "grapheme", minLength: 1, maxLength: 1 }),
  fc.constantFrom('"', "'", "\\", "\n", "\t", "{", "[", "1", "\u2028", "📚"),
);
const text = fc.string({ unit: character }).filter((value) => value.length <= MAX_LENGTH.categoryName);
const requiredText = text.map((value) => value.trim()).filter((value) => value !== "");

function defineRows(fields) {
  const row = fc.record({ id, ...fields }, { noNullPrototype: true });
  return fc.uniqueArray(row, { selector: (value) => value.id, maxLength: 4 });
}

const unlinkedData = fc.record({
  categories: defineRows({
    name: requiredText,
    color: fc.constantFrom("#A16207", "#fff"),
    createdAt: timestamp,
    updatedAt,
  }),
  tasks: defineRows({
    title: requiredText,
    notes: text,
    priority: fc.constantFrom(...PRIORITIES),
    categoryId: id,
    dueAt: fc.option(timestamp),
    reminderOffsetMin: fc.option(fc.nat(10_000)),
    completedAt: fc.option(timestamp, { freq: 2 }),
    estimateMin: fc.option(fc.integer(RANGE.estimateMin)),
    repeatRule: fc.constantFrom(null, ...REPEAT_RULES),
    repeatDays: fc.integer(RANGE.repeatDays),
    repeatAnchorAt: fc.option(timestamp),
    hasSuccessor: fc.boolean(),
    createdAt: timestamp,
    updatedAt,
  }),
  subtasks: defineRows({ taskId: id, title: requiredText, done: fc.boolean(), position: fc.nat(2), updatedAt }),
  sessions: defineRows({
    taskId: id,
    kind: fc.constantFrom("pomodoro", "stopwatch"),
    startedAt: timestamp,
    endedAt: timestamp,
    durationSec: count,
    completed: fc.boolean(),
    localDate: timestamp.map((value) => value.slice(0, 10)),
    updatedAt,
  }),
  laps: defineRows({ sessionId: id, index: count, splitMs: count, totalMs: count }),
  alarms: defineRows({
    time: timestamp.map((value) => value.slice(11, 16)),
    label: text,
    repeatDays: fc.integer(RANGE.repeatDays),
    enabled: fc.boolean(),
    sound: text,
    vibrate: fc.boolean(),
    snoozeMin: fc.integer(RANGE.snoozeMin),
    taskId: id,
    pausedUntil: fc.option(timestamp),
    scheduledIds: fc.constant([]),
    nextFireAt: fc.constant(null),
    updatedAt,
  }),
  notes: defineRows({
    title: text,
    body: text,
    color: text,
    pinned: fc.boolean(),
    taskId: id,
    createdAt: timestamp,
    updatedAt,
  }),
  todos: defineRows({ text: requiredText, done: fc.boolean(), createdAt: timestamp, updatedAt }),
  calendarEvents: defineRows({ taskId: id, title: text, dueAt: timestamp, updatedAt }),
  settings: fc.record({
    theme: fc.constantFrom(...THEMES),
    accent: text,
    focusMin: fc.integer(RANGE.focusMin),
    shortBreakMin: fc.integer(RANGE.shortBreakMin),
    longBreakMin: fc.integer(RANGE.longBreakMin),
    roundsBeforeLong: fc.integer(RANGE.roundsBeforeLong),
    autoStartNext: fc.boolean(),
    weekStart: fc.constantFrom(...WEEK_STARTS),
    dailyGoalMin: fc.integer(RANGE.dailyGoalMin),
    language: fc.constantFrom(...LANGUAGES),
  }),
});

/** Generates the content of a valid database, for createTestContext. */
export const dataArbitrary = unlinkedData.map((data) => {
  const resolveId = (collection, rowId) => data[collection].find((row) => row.id === rowId)?.id ?? null;
  const linkTask = (row) => ({ ...row, taskId: resolveId("tasks", row.taskId) });

  return {
    ...data,
    tasks: data.tasks.map((task) => ({
      ...task,
      categoryId: resolveId("categories", task.categoryId),
      status: task.completedAt ? "done" : "open",
    })),
    subtasks: data.subtasks.filter((subtask) => resolveId("tasks", subtask.taskId)),
    sessions: data.sessions.map(linkTask),
    laps: data.laps.filter((lap) => resolveId("sessions", lap.sessionId)),
    alarms: data.alarms.map(linkTask),
    notes: data.notes.map(linkTask),
    calendarEvents: data.calendarEvents.map(linkTask),
  };
});
