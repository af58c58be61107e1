import { MINUTE_MS, SECOND_MS, toLocalDate, toTimestamp } from "./time";
import { ValidationError } from "./validation";

/** The longest duration that the session editor accepts. */
const MAX_SESSION_SEC = 24 * 60 * 60;

/** Returns an untimed session that starts on a whole minute and ends within the minute before nowMs. */
export function buildManualSession({ id, taskId, durationSec, nowMs }) {
  const startedAt = getLatestStart(durationSec, nowMs);
  return {
    id,
    taskId,
    // The backup format has two kinds, and only a stopwatch session has a free length.
    kind: "stopwatch",
    startedAt,
    endedAt: getEndTimestamp({ startedAt, durationSec }),
    durationSec,
    completed: true,
    localDate: toLocalDate(startedAt),
  };
}

/** Returns the last whole minute at which a session of durationSec can start and have ended by endMs. */
export function getLatestStart(durationSec, endMs) {
  return toTimestamp(Math.floor((endMs - durationSec * SECOND_MS) / MINUTE_MS) * MINUTE_MS);
}

function getEndTimestamp({ startedAt, durationSec }) {
  return toTimestamp(Date.parse(startedAt) + durationSec * SECOND_MS);
}

export function hasSameTiming(first, second) {
  return first.startedAt === second.startedAt && first.durationSec === second.durationSec;
}

/** Applies any of { taskId, startedAt, durationSec } to session. A new start or duration drops the session's pauses. */
export function applySessionChanges(session, changes) {
  const edited = { ...session, ...changes };
  if (hasSameTiming(session, edited)) return edited;

  return {
    ...edited,
    endedAt: getEndTimestamp(edited),
    localDate: edited.startedAt === session.startedAt ? session.localDate : toLocalDate(edited.startedAt),
  };
}

export function assertValidTiming({ durationSec, endedAt }, nowMs) {
  if (durationSec < 1 || durationSec > MAX_SESSION_SEC) {
    throw new ValidationError(`durationSec must be between 1 and ${MAX_SESSION_SEC}, received ${durationSec}`, {
      field: "durationSec",
      messageKey: "stats.editor.errors.duration",
    });
  }
  if (Date.parse(endedAt) > nowMs) {
    throw new ValidationError(`endedAt must not be after ${toTimestamp(nowMs)}, received ${endedAt}`, {
      field: "endedAt",
      messageKey: "stats.editor.errors.future",
    });
  }
}

/** Returns the history list's items: each run of sessions with one localDate, preceded by a header for that day. */
export function buildHistoryItems(sessions) {
  return sessions.flatMap((session, index) => {
    const { id, localDate, dayTotalSec } = session;
    const isFirst = sessions[index - 1]?.localDate !== localDate;
    const isLast = sessions[index + 1]?.localDate !== localDate;
    const item = { type: "session", key: `session:${id}`, session, isFirst, isLast };
    return isFirst ? [{ type: "day", key: `day:${localDate}`, localDate, dayTotalSec }, item] : [item];
  });
}
