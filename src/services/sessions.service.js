import { deleteRow, selectRow, selectSingleton, upsertCollections } from "@/db/rows.queries";
import {
  selectOverlappingSession,
  selectSessionLaps,
  selectSessionSummaries,
  selectTaskSessionTotals,
} from "@/db/sessions.queries";
import { sessionsTable, settingsTable, tasksTable } from "@/db/tables";
import { shiftDate } from "@/domain/dateRanges";
import { sessionSchema } from "@/domain/schemas";
import { applySessionChanges, assertValidTiming, buildManualSession, hasSameTiming } from "@/domain/sessions";
import { toLocalDate, toTimestamp } from "@/domain/time";
import { parseEntity } from "@/domain/validation";
import { commitChange } from "./changes.service";

export function listSessions(context, { taskId = null, limit }) {
  return selectSessionSummaries(context.db, { taskId, limit });
}

/** Returns a task's latest sessions, with the sessionCount and totalSec of all of them. */
export async function getTaskSessionOverview(context, { taskId, limit }) {
  const totals = await selectTaskSessionTotals(context.db, taskId);
  return { ...totals, sessions: await listSessions(context, { taskId, limit }) };
}

/** Returns { session, laps }, or null when no session has this id. */
export function getSessionDetail(context, { sessionId }) {
  return readSessionDetail(context.db, sessionId);
}

/** Returns { session, laps } for an unsaved session of one focus length that has just ended. */
export async function getNewSessionDetail(context, { taskId = null }) {
  const { focusMin } = await selectSingleton(context.db, settingsTable);
  const id = context.platform.createId();
  return { session: buildManualSession({ id, taskId, durationSec: focusMin * 60, nowMs: Date.now() }), laps: [] };
}

/** Returns { startedAt, endedAt } of another session that shares time with this one, or null. */
export function findOverlappingSession(context, session) {
  // A session of the previous day can run past midnight.
  const range = { firstDate: shiftDate(toLocalDate(session.startedAt), -1), lastDate: toLocalDate(session.endedAt) };
  return selectOverlappingSession(context.db, session, range);
}

/** Stores a new or existing session with changes applied: any of { taskId, startedAt, durationSec }. */
export function saveSession(context, session, changes) {
  return commitChange(context, ["sessions"], async (tx) => {
    const nowMs = Date.now();
    const editedSession = applySessionChanges(session, changes);
    const storedSession = await selectRow(tx, sessionsTable, session.id);
    const isTimingStored = storedSession !== null && hasSameTiming(storedSession, editedSession);
    // Merging a backup compares updatedAt, so a save that changes nothing must not renew it.
    if (isTimingStored && storedSession.taskId === editedSession.taskId) return;

    // An import or a clock change can store timing that the editor would refuse. That must not block a change of task.
    if (!isTimingStored) assertValidTiming(editedSession, nowMs);
    await writeSession(tx, parseEntity(sessionSchema, { ...editedSession, updatedAt: toTimestamp(nowMs) }));
  });
}

/** Deletes a session and its laps, and returns the parameter of restoreSession. */
export function deleteSession(context, sessionId) {
  return commitChange(context, ["sessions"], async (tx) => {
    const detail = await readSessionDetail(tx, sessionId);
    await deleteRow(tx, sessionsTable, sessionId);
    return detail;
  });
}

export async function restoreSession(context, detail) {
  if (detail) await commitChange(context, ["sessions"], (tx) => writeSession(tx, detail.session, detail.laps));
}

async function readSessionDetail(db, sessionId) {
  const session = await selectRow(db, sessionsTable, sessionId);
  return session && { session, laps: await selectSessionLaps(db, sessionId) };
}

/** A link to a task that no longer exists is stored as null, as deleting the task would have left it. */
async function writeSession(tx, session, laps = []) {
  const task = await selectRow(tx, tasksTable, session.taskId);
  await upsertCollections(tx, { sessions: [{ ...session, taskId: task?.id ?? null }], laps });
}
