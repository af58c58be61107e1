import { toLocalDate, toTimestamp } from "@/domain/time";

// Each builder returns a valid entity; overrides replace its defaults.

const CREATED_AT = "2027-01-04T08:00:00.000Z";
let idCount = 0;

function buildEntity(idPrefix, fields) {
  return { id: `${idPrefix}-${++idCount}`, updatedAt: CREATED_AT, ...fields };
}

export function buildCategory(overrides) {
  return buildEntity("category", { name: "History", color: "#A16207", createdAt: CREATED_AT, ...overrides });
}

export function buildTask(overrides) {
  return buildEntity("task", {
    title: "Essay draft",
    notes: "",
    priority: "medium",
    categoryId: null,
    dueAt: null,
    reminderOffsetMin: null,
    status: overrides?.completedAt ? "done" : "open",
    completedAt: null,
    estimateMin: null,
    repeatRule: null,
    repeatDays: 0,
    repeatAnchorAt: null,
    hasSuccessor: false,
    createdAt: CREATED_AT,
    ...overrides,
  });
}

export function buildSubtask(overrides) {
  return buildEntity("subtask", { title: "Collect sources", done: false, position: 0, ...overrides });
}

export function buildSession({ startedAt = "2027-01-14T07:00:00.000Z", durationSec = 1500, ...overrides } = {}) {
  return buildEntity("session", {
    taskId: null,
    kind: "pomodoro",
    startedAt: toTimestamp(startedAt),
    endedAt: toTimestamp(Date.parse(startedAt) + durationSec * 1000),
    durationSec,
    completed: true,
    localDate: toLocalDate(startedAt),
    ...overrides,
  });
}

export function buildAlarm(overrides) {
  return buildEntity("alarm", {
    time: "07:00",
    label: "Wake up",
    repeatDays: 0,
    enabled: true,
    sound: "chime",
    vibrate: true,
    snoozeMin: 5,
    taskId: null,
    pausedUntil: null,
    scheduledIds: [],
    nextFireAt: null,
    ...overrides,
  });
}

export function buildNote(overrides) {
  return buildEntity("note", {
    title: "Office hours",
    body: "",
    color: "default",
    pinned: false,
    taskId: null,
    createdAt: CREATED_AT,
    ...overrides,
  });
}

export function buildTodo(overrides) {
  return buildEntity("todo", { text: "Buy graph paper", done: false, createdAt: CREATED_AT, ...overrides });
}
