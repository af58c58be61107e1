import * as fc from "fast-check";
import { deleteRow, upsertRows } from "@/db/rows.queries";
import { sessionsTable } from "@/db/tables";
import { buildSession } from "../helpers/builders";
import { createTestContext } from "../helpers/testContext";

/** Few ids and dates, so that writes often hit the same row and the same day. */
const writeArbitrary = fc.record({
  isDelete: fc.boolean(),
  id: fc.constantFrom("first", "second", "third"),
  localDate: fc.constantFrom("2027-01-12", "2027-01-13"),
  durationSec: fc.constantFrom(0, 59, 1500),
});

test("daily_totals equals the sessions' daily sums after any inserts, updates and deletes", async () => {
  const property = fc.asyncProperty(fc.array(writeArbitrary, { minLength: 10 }), async (writes) => {
    const { db } = await createTestContext();
    for (const { isDelete, ...fields } of writes) {
      if (isDelete) await deleteRow(db, sessionsTable, fields.id);
      else await upsertRows(db, sessionsTable, [buildSession(fields)]);
    }

    expect(await db.getAll("SELECT * FROM daily_totals WHERE total_sec > 0")).toEqual(
      await db.getAll(
        "SELECT local_date, sum(duration_sec) AS total_sec FROM sessions GROUP BY local_date HAVING total_sec > 0",
      ),
    );
  });

  await fc.assert(property, { seed: 2027, numRuns: 30 });
});

test("deleting every session leaves no date in daily_totals", async () => {
  const { db } = await createTestContext({
    sessions: [buildSession(), buildSession(), buildSession({ localDate: "2027-01-12", durationSec: 0 })],
  });

  await db.run("DELETE FROM sessions");

  expect(await db.getAll("SELECT * FROM daily_totals")).toEqual([]);
});
