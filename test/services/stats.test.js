import { getStats } from "@/services/stats.service";
import { buildCategory, buildSession, buildTask } from "../helpers/builders";
import { createTestContext } from "../helpers/testContext";

const DEFAULT_OPTIONS = { period: "week", weekStart: "mon", dailyGoalMin: 120 };

async function loadStats(data, options) {
  return getStats(await createTestContext(data), { ...DEFAULT_OPTIONS, ...options });
}

function buildSessionOn(localDate, durationSec = 1500, overrides = {}) {
  return buildSession({ startedAt: `${localDate}T08:00`, durationSec, ...overrides });
}

function buildSessionsOn(localDates) {
  return localDates.map((localDate) => buildSessionOn(localDate));
}

describe("totals", () => {
  test.each([
    ["week", 1500],
    ["month", 4500],
    ["all", 6000],
  ])("the %s period sums %i s of the sessions around its first day", async (period, expectedSec) => {
    const sessions = buildSessionsOn(["2027-01-08", "2027-01-07", "2026-12-16", "2026-12-15"]);

    expect(await loadStats({ sessions }, { period })).toMatchObject({ totalSec: expectedSec });
  });

  test("stopwatch and unfinished sessions count as study time", async () => {
    const sessions = [
      buildSession({ kind: "stopwatch", durationSec: 42 }),
      buildSession({ completed: false, durationSec: 120 }),
    ];

    expect(await loadStats({ sessions })).toMatchObject({ totalSec: 162 });
  });

  test.each([
    ["week", 1],
    ["month", 2],
    ["all", 3],
  ])("the %s period counts %i tasks by the local day of their completion", async (period, expectedCount) => {
    const completionTimes = ["2027-01-07T23:00:00.000Z", "2027-01-07T22:59:59.999Z", "2025-06-01T10:00:00.000Z"];
    const tasks = [buildTask(), ...completionTimes.map((completedAt) => buildTask({ completedAt }))];

    expect(await loadStats({ tasks }, { period })).toMatchObject({ completedTaskCount: expectedCount });
  });

  test.each([
    ["mon", 1200],
    ["sun", 3000],
  ])("on a Monday, This week with a %s start is %i s", async (weekStart, expectedSec) => {
    jest.setSystemTime(new Date("2027-01-11T18:00"));
    const sessions = [buildSessionOn("2027-01-10", 1800), buildSessionOn("2027-01-11", 1200)];

    expect(await loadStats({ sessions }, { weekStart })).toMatchObject({ thisWeekSec: expectedSec });
  });

  test("categories are ordered by time, with uncategorized time last", async () => {
    const { categoryTotals } = await loadStats({
      categories: [buildCategory({ id: "history" }), buildCategory({ id: "math", name: "Math" })],
      tasks: [
        buildTask({ id: "essay", categoryId: "history" }),
        buildTask({ id: "proof", categoryId: "math" }),
        buildTask({ id: "reading" }),
      ],
      sessions: [
        buildSession({ taskId: "essay", durationSec: 300 }),
        buildSession({ taskId: "proof", durationSec: 600 }),
        buildSession({ taskId: "reading", durationSec: 900 }),
        buildSession({ taskId: null, durationSec: 60 }),
        buildSessionOn("2027-01-07", 9000, { taskId: "essay" }),
      ],
    });

    expect(categoryTotals).toMatchObject([
      { name: "Math", totalSec: 600 },
      { name: "History", totalSec: 300 },
      { name: null, totalSec: 960 },
    ]);
  });

  test("the categories of the all period cover every session", async () => {
    const sessions = buildSessionsOn(["2023-09-01", "2027-01-14"]);

    expect(await loadStats({ sessions }, { period: "all" })).toMatchObject({ categoryTotals: [{ totalSec: 3000 }] });
  });
});

describe("consistency", () => {
  test.each([
    [[59], 0],
    [[60], 1],
    [[30, 30], 1],
  ])("sessions of %j s on one day make %i active days", async (durations, expectedCount) => {
    const stats = await loadStats({ sessions: durations.map((durationSec) => buildSession({ durationSec })) });

    expect(stats).toMatchObject({ activeDayCount: expectedCount, currentStreakDays: expectedCount });
  });

  test.each([
    ["ends today", ["2027-01-13", "2027-01-14"], 2],
    ["ends yesterday", ["2027-01-12", "2027-01-13"], 2],
    ["ended two days ago", ["2027-01-11", "2027-01-12"], 0],
    ["follows a missed day", ["2027-01-11", "2027-01-12", "2027-01-14"], 1],
  ])("the current streak of a run that %s, %j, is %i", async (_, localDates, expectedDays) => {
    const stats = await loadStats({ sessions: buildSessionsOn(localDates) });

    expect(stats.currentStreakDays).toBe(expectedDays);
  });

  test("less than a minute today does not break yesterday's streak", async () => {
    const sessions = [buildSessionOn("2027-01-13"), buildSessionOn("2027-01-14", 20)];

    expect(await loadStats({ sessions })).toMatchObject({ currentStreakDays: 1 });
  });

  test.each([
    ["a new year", ["2025-12-30", "2025-12-31", "2026-01-01"]],
    ["a leap day", ["2024-02-28", "2024-02-29", "2024-03-01"]],
    ["a daylight saving change", ["2026-10-24", "2026-10-25", "2026-10-26"]],
  ])("the best streak continues across %s", async (_, localDates) => {
    const sessions = buildSessionsOn([...localDates, "2027-01-14"]);

    expect(await loadStats({ sessions })).toMatchObject({ bestStreakDays: 3 });
  });

  test.each([
    [59, "inactive"],
    [60, "active"],
    [3600, "halfGoal"],
    [7200, "goal"],
  ])("a day with %i s has the heatmap level %s", async (durationSec, expectedLevel) => {
    const { heatmapCells } = await loadStats({ sessions: [buildSessionOn("2027-01-13", durationSec)] });

    expect(heatmapCells.at(-2)).toMatchObject({ localDate: "2027-01-13", level: expectedLevel });
  });

  test.each([
    ["mon", 3],
    ["sun", 4],
  ])("with a %s start, the heatmap ends with Thursday in row %i", async (weekStart, expectedRowIndex) => {
    const { heatmapCells } = await loadStats({}, { weekStart });

    expect(heatmapCells.at(-1)).toMatchObject({ localDate: "2027-01-14", columnIndex: 17, rowIndex: expectedRowIndex });
  });
});

describe("local dates", () => {
  const listStudiedBuckets = ({ buckets }) => buckets.filter(({ totalSec }) => totalSec > 0);

  test("study on 11 January at 20:00 in Los Angeles counts for 11 January in Berlin", async () => {
    setTimeZone("America/Los_Angeles");
    const sessions = [buildSession({ startedAt: "2027-01-11T20:00" })];
    setTimeZone("Europe/Berlin");

    expect(listStudiedBuckets(await loadStats({ sessions }))).toMatchObject([{ firstDate: "2027-01-11" }]);
  });

  test("a session that passes midnight counts for the day of its start", async () => {
    const stats = await loadStats({ sessions: [buildSession({ startedAt: "2027-01-12T23:50" })] });

    expect(listStudiedBuckets(stats)).toMatchObject([{ firstDate: "2027-01-12", totalSec: 1500 }]);
  });

  test("after westward travel, a session dated tomorrow stays in All and in the streak", async () => {
    const sessions = buildSessionsOn(["2027-01-13", "2027-01-14"]);
    setTimeZone("Pacific/Honolulu");

    const stats = await loadStats({ sessions }, { period: "all" });

    expect(stats).toMatchObject({ today: "2027-01-13", totalSec: 3000, currentStreakDays: 2 });
  });

  test("the week has 7 days where daylight saving time skips midnight", async () => {
    setTimeZone("America/Santiago");
    jest.setSystemTime(new Date("2027-09-07T12:00"));

    const { buckets } = await loadStats({});

    expect(buckets.map(({ firstDate }) => firstDate.slice(-2))).toEqual(["01", "02", "03", "04", "05", "06", "07"]);
  });
});

describe("the All chart", () => {
  test.each([
    ["2027-01-14", 7, "day"],
    ["2026-12-15", 31, "day"],
    ["2026-12-14", 5, "week"],
    ["2026-07-17", 27, "week"],
    ["2026-07-16", 7, "month"],
    ["2023-01-16", 49, "month"],
    ["1970-01-01", 60, "month"],
  ])("a history from %s has %i bars of one %s", async (firstDate, expectedCount, expectedUnit) => {
    const { bucketUnit, buckets } = await loadStats({ sessions: [buildSessionOn(firstDate)] }, { period: "all" });

    expect([buckets.length, bucketUnit]).toEqual([expectedCount, expectedUnit]);
  });

  test.each([
    ["mon", { firstDate: "2027-01-11", dayCount: 4, totalSec: 0 }],
    ["sun", { firstDate: "2027-01-10", dayCount: 5, totalSec: 1500 }],
  ])("weekly bars follow a %s start", async (weekStart, expectedBucket) => {
    const sessions = buildSessionsOn(["2026-11-04", "2027-01-10"]);

    const { buckets } = await loadStats({ sessions }, { period: "all", weekStart });

    expect(buckets.at(-1)).toMatchObject(expectedBucket);
  });

  test("the first monthly bar covers only the days since the first session", async () => {
    const { buckets } = await loadStats({ sessions: [buildSessionOn("2026-02-20")] }, { period: "all" });

    expect(buckets[0]).toEqual({ firstDate: "2026-02-20", lastDate: "2026-02-28", dayCount: 9, totalSec: 1500 });
  });
});

test.each([1, 1460])("getStats runs 7 statements for a history of %i days", async (dayCount) => {
  const sessions = Array.from({ length: dayCount }, (_, index) =>
    buildSession({ startedAt: new Date(2027, 0, 14 - index, 8).toISOString() }),
  );
  const context = await createTestContext({ sessions });
  const { statements } = context.platform.sqlite;
  const previousCount = statements.length;

  await getStats(context, { ...DEFAULT_OPTIONS, period: "all" });

  expect(statements.length - previousCount).toBe(7);
});
