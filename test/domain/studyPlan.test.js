import { buildStudyPlan, getEstimateForRemaining } from "@/domain/studyPlan";
import { toLocalDate, toTimestamp } from "@/domain/time";
import { buildTask } from "../helpers/builders";

// Unless a test sets the clock, it is Thursday 14 January 2027, 09:41.

function buildPlanTask(title, estimateMin, localDueAt, overrides) {
  return buildTask({ title, estimateMin, dueAt: localDueAt && toTimestamp(localDueAt), loggedSec: 0, ...overrides });
}

function buildPlan(tasks, budget) {
  return buildStudyPlan(tasks, { dailyGoalMin: 120, studiedMin: 0, ...budget }, Date.now());
}

const formatItems = (items) => items.map(({ task, minutes }) => `${task.title} ${minutes}`);
const listTitles = (tasks) => tasks.map((task) => task.title);

describe("with 50 of 120 min studied, 25 min due today, 165 due Monday morning and 550 due Wednesday morning", () => {
  const tasks = [
    buildPlanTask("Problems", 25, "2027-01-14T17:00"),
    buildPlanTask("Essay", 165, "2027-01-18T09:00"),
    buildPlanTask("Midterm", 550, "2027-01-20T09:00"),
  ];

  test("today is 25 + 45 min", () => {
    expect(formatItems(buildPlan(tasks, { studiedMin: 50 }).days[0].items)).toEqual(["Problems 25", "Essay 45"]);
  });

  test("Friday to Tuesday are full and Wednesday is free", () => {
    const { days } = buildPlan(tasks, { studiedMin: 50 });

    expect(days.slice(1, 7).map((day) => formatItems(day.items))).toEqual([
      ["Essay 120"],
      ["Midterm 120"],
      ["Midterm 120"],
      ["Midterm 120"],
      ["Midterm 120"],
      [],
    ]);
  });

  test("the third task is 70 min short", () => {
    expect(formatItems(buildPlan(tasks, { studiedMin: 50 }).shortfalls)).toEqual(["Midterm 70"]);
  });

  test("135 min a day fits", () => {
    expect(buildPlan(tasks, { studiedMin: 50 }).suggestedGoalMin).toBe(135);
  });
});

test("remaining work is the estimate less the logged time", () => {
  const plan = buildPlan([buildPlanTask("Essay", 100, null, { loggedSec: 75 * 60 + 59 })]);

  expect(formatItems(plan.days[0].items)).toEqual(["Essay 25"]);
});

test("overdue work goes first and undated work last", () => {
  const plan = buildPlan([
    buildPlanTask("Undated", 10, null, { priority: "urgent" }),
    buildPlanTask("Upcoming", 10, "2027-03-01T12:00"),
    buildPlanTask("Overdue", 10, "2027-01-10T12:00", { priority: "low" }),
  ]);

  expect(formatItems(plan.days[0].items)).toEqual(["Overdue 10", "Upcoming 10", "Undated 10"]);
});

test("priority orders tasks that share a deadline", () => {
  const plan = buildPlan([
    buildPlanTask("Low", 10, "2027-01-20T12:00", { priority: "low" }),
    buildPlanTask("High", 10, "2027-01-20T12:00", { priority: "high" }),
  ]);

  expect(formatItems(plan.days[0].items)).toEqual(["High 10", "Low 10"]);
});

test("overdue work is never short, but it can make the next task short", () => {
  const plan = buildPlan([
    buildPlanTask("Overdue", 200, "2027-01-13T12:00"),
    buildPlanTask("Quiz", 60, "2027-01-15T18:00"),
  ]);

  expect(formatItems(plan.shortfalls)).toEqual(["Quiz 20"]);
});

test.each([
  ["tomorrow at 11:59 cannot use its due day", "2027-01-15T11:59", ["Essay 120"]],
  ["tomorrow at noon can use its due day", "2027-01-15T12:00", []],
  ["today at 10:11 can use the 30 min until then", "2027-01-14T10:11", ["Essay 210"]],
])("a task due %s", (_, localDueAt, expectedShortfalls) => {
  expect(formatItems(buildPlan([buildPlanTask("Essay", 240, localDueAt)]).shortfalls)).toEqual(expectedShortfalls);
});

test("time that a task cannot use before its deadline goes to the next task", () => {
  const plan = buildPlan([buildPlanTask("Quiz", 60, "2027-01-14T10:00"), buildPlanTask("Essay", 500, null)]);

  expect(formatItems(plan.days[0].items)).toEqual(["Quiz 19", "Essay 101"]);
});

test("today ends at midnight", () => {
  jest.setSystemTime(new Date("2027-01-14T23:40"));

  expect(formatItems(buildPlan([buildPlanTask("Essay", 500, null)]).days[0].items)).toEqual(["Essay 20"]);
});

test("work starts tomorrow once today's goal is exceeded", () => {
  const { days } = buildPlan([buildPlanTask("Essay", 500, null)], { studiedMin: 150 });

  expect(days.slice(0, 2).map((day) => formatItems(day.items))).toEqual([[], ["Essay 120"]]);
});

test.each([
  ["the clock runs out", 60, "2027-01-14T10:00"],
  ["the maximum goal is too small", 1441, "2027-01-15T23:59"],
])("no goal is suggested when %s", (_, estimateMin, localDueAt) => {
  expect(buildPlan([buildPlanTask("Essay", estimateMin, localDueAt)]).suggestedGoalMin).toBeNull();
});

test("a shortfall is found beyond the listed days", () => {
  const plan = buildPlan([buildPlanTask("Thesis", 12100, "2027-04-23T23:59")]);

  expect(formatItems(plan.shortfalls)).toEqual(["Thesis 100"]);
});

test("a day lists its deadlines, estimated or not", () => {
  const plan = buildPlan([
    buildPlanTask("Essay", 30, "2027-01-18T09:00"),
    buildPlanTask("Reading", null, "2027-01-18T23:59"),
  ]);

  expect(listTitles(plan.days[4].dueTasks)).toEqual(["Essay", "Reading"]);
});

test("a change to summer time skips no day", () => {
  jest.setSystemTime(new Date("2027-03-27T23:30"));

  const dates = buildPlan([]).days.map((day) => toLocalDate(day.dateMs));

  expect(dates.slice(0, 3)).toEqual(["2027-03-27", "2027-03-28", "2027-03-29"]);
});

test("dated tasks with no estimate, or past it, need an estimate", () => {
  const plan = buildPlan([
    buildPlanTask("No estimate", null, "2027-01-15T12:00"),
    buildPlanTask("Past its estimate", 30, "2027-01-16T12:00", { loggedSec: 1800 }),
    buildPlanTask("Estimated", 30, "2027-01-17T12:00"),
    buildPlanTask("Undated", null, null),
  ]);

  expect(listTitles(plan.unestimatedTasks)).toEqual(["No estimate", "Past its estimate"]);
});

test("getEstimateForRemaining adds the logged time", () => {
  expect(getEstimateForRemaining({ loggedSec: 130 * 60 }, 30)).toBe(160);
});
