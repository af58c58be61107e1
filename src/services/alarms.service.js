import { selectAlarms } from "@/db/alarms.queries";
import { deleteRow, selectRow, upsertRows } from "@/db/rows.queries";
import { alarmsTable, tasksTable } from "@/db/tables";
import { DEFAULT_ALARM, getNextRingMs, getPausedUntil, refreshAlarm } from "@/domain/alarms";
import { alarmSchema } from "@/domain/schemas";
import { toTimestamp } from "@/domain/time";
import { parseEntity } from "@/domain/validation";
import { commitChange } from "./changes.service";

export function listAlarms(context) {
  return selectAlarms(context.db);
}

/** Creates an alarm, or overwrites the one with fields.id. A saved alarm is always switched on. */
export function saveAlarm(context, fields) {
  const alarm = { ...DEFAULT_ALARM, id: context.platform.createId(), ...fields, enabled: true };
  return commitChange(context, ["alarms"], (tx) => writeEditedAlarm(tx, alarm));
}

export function setAlarmEnabled(context, alarmId, enabled) {
  return updateAlarm(context, alarmId, () => ({ enabled, pausedUntil: null }));
}

export function skipNextRing(context, alarmId) {
  return updateAlarm(context, alarmId, (alarm) => ({
    pausedUntil: getPausedUntil(alarm, getNextRingMs(alarm, Date.now())),
  }));
}

/** Returns the deleted alarm, for restoreAlarm. */
export function deleteAlarm(context, alarmId) {
  return commitChange(context, ["alarms"], async (tx) => {
    const alarm = await selectRow(tx, alarmsTable, alarmId);
    await deleteRow(tx, alarmsTable, alarmId);
    return alarm;
  });
}

export function restoreAlarm(context, alarm) {
  return commitChange(context, ["alarms"], (tx) => writeAlarm(tx, alarm));
}

function updateAlarm(context, alarmId, getChanges) {
  return commitChange(context, ["alarms"], async (tx) => {
    const alarm = await selectRow(tx, alarmsTable, alarmId);
    return writeEditedAlarm(tx, { ...alarm, ...getChanges(alarm) });
  });
}

/** The new updatedAt makes the next sync cancel the alarm's snooze. */
function writeEditedAlarm(tx, fields) {
  const nowMs = Date.now();
  const alarm = parseEntity(alarmSchema, {
    ...fields,
    label: fields.label.trim(),
    pausedUntil: fields.repeatDays === 0 ? null : fields.pausedUntil,
    updatedAt: toTimestamp(nowMs),
  });
  return writeAlarm(tx, refreshAlarm({ ...alarm, scheduledIds: [], nextFireAt: null }, nowMs));
}

/** Drops the link to a task that was deleted while the editor or the Undo snackbar was open. */
async function writeAlarm(tx, fields) {
  const task = fields.taskId && (await selectRow(tx, tasksTable, fields.taskId));
  const alarm = { ...fields, taskId: task?.id ?? null };
  await upsertRows(tx, alarmsTable, [alarm]);
  return alarm;
}
