import { alarmsTable } from "./tables";

/** Returns every alarm in time order, each with the taskTitle of its linked task or null. */
export async function selectAlarms(db) {
  const rows = await db.getAll(
    `SELECT ${alarmsTable.selectList}, tasks.title AS taskTitle
     FROM alarms LEFT JOIN tasks ON tasks.id = alarms.task_id ORDER BY alarms.time, alarms.id`,
  );
  return rows.map(alarmsTable.toEntity);
}

/** Stores the fields that a notification sync derives. A row that the student has edited since is left as it is. */
export function updateAlarmSchedules(db, alarms) {
  return db.run(
    `UPDATE alarms SET enabled = enabled AND value ->> 'enabled', next_fire_at = value ->> 'nextFireAt',
       scheduled_ids = value ->> 'scheduledIds'
     FROM json_each(?) WHERE alarms.id = value ->> 'id' AND updated_at = value ->> 'updatedAt'`,
    [JSON.stringify(alarms)],
  );
}
