import * as fc from "fast-check";
import { dataArbitrary } from "../helpers/backupArbitraries";
import { exportText, importText, readAllData } from "../helpers/backups";
import { createTestContext } from "../helpers/testContext";

/** Runs check(sourceContext, targetContext) over pairs of generated databases. */
function checkDatabasePairs(check) {
  const property = fc.asyncProperty(dataArbitrary, dataArbitrary, async (sourceData, targetData) =>
    check(await createTestContext(sourceData), await createTestContext(targetData)),
  );
  return fc.assert(property, { seed: 2027, numRuns: 40 });
}

/** Leaves out the two alarm fields that each phone computes for itself. */
async function readPortableData(context) {
  const data = await readAllData(context);
  return { ...data, alarms: data.alarms.map(({ scheduledIds, nextFireAt, ...alarm }) => alarm) };
}

test("export followed by replace is lossless", () =>
  checkDatabasePairs(async (source, target) => {
    await importText(target, await exportText(source), "replace");

    expect(await readPortableData(target)).toEqual(await readPortableData(source));
  }));

test("merging twice equals merging once", () =>
  checkDatabasePairs(async (source, target) => {
    const text = await exportText(source);
    await importText(target, text, "merge");
    const expected = await readAllData(target);

    await importText(target, text, "merge");

    expect(await readAllData(target)).toEqual(expected);
  }));
