export async function selectStudySeconds(db, firstDate, lastDate) {
  const { totalSec } = await db.getFirst(
    "SELECT coalesce(sum(duration_sec), 0) AS totalSec FROM sessions WHERE local_date BETWEEN ? AND ?",
    [firstDate, lastDate],
  );
  return totalSec;
}
