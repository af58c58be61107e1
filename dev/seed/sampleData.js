import { addDays } from "date-fns/addDays";
import { MINUTE_MS, toLocalDate, toTimestamp } from "@/domain/time";
import { getAccentHex } from "@/theme/colors";
import semester from "./semester.json";

/** Minutes studied per day, counting back from yesterday. The pattern repeats for HISTORY_DAY_COUNT days. */
const DAILY_MINUTES = [150, 85, 135, 55, 130, 60, 125, 100, 75, 140, 50, 0, 110, 125, 45, 160, 90, 0, 25];
const HISTORY_DAY_COUNT = 110;

/** One completed task for each past day, from yesterday back. */
const PAST_TASKS = Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => {
  const { title, ...fields } = semester.pastTaskSeries[index % semester.pastTaskSeries.length];
  const seriesNumber = Math.ceil((HISTORY_DAY_COUNT - index) / semester.pastTaskSeries.length);
  return { ...fields, id: `done-${index + 1}`, title: `${title} ${seriesNumber}`, completed: [-1 - index, "16:40"] };
});

/** Builds a semester around nowMs. In semester.json, a moment is [days from today, "HH:mm"]. */
export function buildSampleData(nowMs) {
  const toInstant = ([dayOffset, time]) => toTimestamp(`${toLocalDate(addDays(nowMs, dayOffset))}T${time}`);
  const createdAt = toInstant([-HISTORY_DAY_COUNT, "08:00"]);
  const timestamps = { createdAt, updatedAt: createdAt };

  return {
    categories: semester.categories.map(({ accent, ...category }) => ({
      ...category,
      color: getAccentHex(accent),
      ...timestamps,
    })),
    tasks: [...semester.tasks, ...PAST_TASKS].map(({ due, completed, ...task }) => ({
      notes: "",
      repeatDays: 0,
      hasSuccessor: false,
      ...task,
      ...timestamps,
      dueAt: due && toInstant(due),
      status: completed ? "done" : "open",
      completedAt: completed && toInstant(completed),
    })),
    subtasks: semester.tasks.flatMap(({ id, subtasks = [], doneSubtaskCount }) =>
      subtasks.map((title, position) => ({
        id: `${id}-${position}`,
        taskId: id,
        title,
        position,
        done: position < doneSubtaskCount,
        ...timestamps,
      })),
    ),
    sessions: [...semester.sessions, ...listHistorySessions()].map(({ start, minutes, ...session }, index) => {
      const startedAtMs = Math.min(Date.parse(toInstant(start)), nowMs - minutes * MINUTE_MS);
      return {
        id: `session-${index}`,
        kind: "pomodoro",
        ...session,
        ...timestamps,
        startedAt: toTimestamp(startedAtMs),
        endedAt: toTimestamp(startedAtMs + minutes * MINUTE_MS),
        durationSec: minutes * 60,
        completed: true,
        localDate: toLocalDate(startedAtMs),
      };
    }),
    laps: semester.laps,
    alarms: semester.alarms.map((alarm) => ({
      enabled: true,
      sound: "chime",
      vibrate: true,
      snoozeMin: 5,
      scheduledIds: [],
      ...alarm,
      ...timestamps,
    })),
    notes: semester.notes.map(({ ageMin, ...note }) => ({
      pinned: false,
      ...note,
      createdAt,
      updatedAt: toTimestamp(nowMs - ageMin * MINUTE_MS),
    })),
    todos: semester.todos.map((todo, index) => ({
      ...todo,
      ...timestamps,
      createdAt: toInstant([index - 9, "12:00"]),
    })),
  };
}

/** Tops each past day up to DAILY_MINUTES with a session on a completed task. */
function listHistorySessions() {
  return PAST_TASKS.map((task, index) => {
    const dayOffset = -1 - index;
    const listedMinutes = semester.sessions
      .filter(({ start }) => start[0] === dayOffset)
      .reduce((total, { minutes }) => total + minutes, 0);
    return {
      taskId: task.id,
      start: [dayOffset, "14:00"],
      minutes: DAILY_MINUTES[index % DAILY_MINUTES.length] - listedMinutes,
    };
  }).filter(({ minutes }) => minutes > 0);
}
