import { screen } from "expo-router/testing-library";
import { toTimestamp } from "@/domain/time";
import { buildSession, buildTask } from "../helpers/builders";
import { advanceTime, pressButton, renderApp } from "../helpers/renderApp";

const buildDueTask = (title, localDueAt, estimateMin = null) =>
  buildTask({ id: title, title, dueAt: toTimestamp(localDueAt), estimateMin });

/** 50 min studied today, with 25, 165 and 550 min of work left. */
const SHORT_WEEK = {
  tasks: [
    buildDueTask("Problem set 6", "2027-01-14T17:00", 75),
    buildDueTask("Essay draft", "2027-01-18T09:00", 165),
    buildDueTask("Midterm revision", "2027-01-20T09:00", 550),
  ],
  sessions: [buildSession({ taskId: "Problem set 6", durationSec: 50 * 60 })],
};

const PAST_ESTIMATE = {
  tasks: [buildDueTask("Lab report", "2027-01-15T17:00", 20)],
  sessions: [buildSession({ taskId: "Lab report", durationSec: 25 * 60 })],
};

const renderPlan = (data) => renderApp({ url: "/plan", data });

describe("the goal card", () => {
  test("shows today's minutes and the plan's first item", async () => {
    await renderApp({
      data: { ...SHORT_WEEK, tasks: [buildDueTask("Quiz", "2027-01-14T11:00"), ...SHORT_WEEK.tasks] },
    });

    expect(screen.getByRole("button", { name: /50 of 120 min today/ })).toHaveTextContent(
      /Next: Problem set 6.*25 min/,
    );
  });

  test("starts a focus on the task due soonest when nothing is estimated", async () => {
    const tasks = [buildDueTask("Essay draft", "2027-01-18T09:00"), buildDueTask("Quiz", "2027-01-15T09:00")];
    await renderApp({ data: { tasks } });

    await pressButton("Focus on Quiz");

    expect(screen).toHavePathname("/timer");
    expect(screen.getByText("Quiz")).toBeOnTheScreen();
  });

  test("opens the study plan", async () => {
    await renderApp({ data: { tasks: [buildTask()] } });

    await pressButton(/0 of 120 min today/);

    expect(screen).toHavePathname("/plan");
  });
});

test("with no due date or estimate there is nothing to plan", async () => {
  await renderPlan({ tasks: [buildTask()] });

  expect(screen.getByText("Nothing to plan yet")).toBeOnTheScreen();
});

test("the notice names the short task, the amount and the goal that fits", async () => {
  await renderPlan(SHORT_WEEK);

  expect(screen.getByText("Midterm revision is 70 min short")).toBeOnTheScreen();
  expect(
    screen.getByText("At 120 min a day it won't be done by Wednesday. 135 min a day would fit everything."),
  ).toBeOnTheScreen();
});

test("one tap adopts the suggested goal", async () => {
  await renderPlan(SHORT_WEEK);

  await pressButton("Set goal to 135 min");

  expect(screen.getByText("Everything fits")).toBeOnTheScreen();
  expect(screen.getByText("50 min done · 85 to go")).toBeOnTheScreen();
});

test("Undo restores the previous goal", async () => {
  await renderPlan(SHORT_WEEK);
  await pressButton("Set goal to 135 min");

  await pressButton("Undo");

  expect(screen.getByText("50 min done · 70 to go")).toBeOnTheScreen();
});

test("as a deadline nears, the notice says that no goal can fit", async () => {
  await renderPlan({ tasks: [buildDueTask("Quiz", "2027-01-14T10:11", 30)] });

  await advanceTime(2 * 60_000);

  expect(screen.getByText("Quiz is 2 min short")).toBeOnTheScreen();
  expect(screen.getByText(/No daily goal can fit everything/)).toBeOnTheScreen();
});

test("Show all names every short task", async () => {
  await renderPlan({ tasks: ["A", "B", "C", "D"].map((title) => buildDueTask(title, "2027-03-01T09:00", 6000)) });

  await pressButton("Show all 4");

  expect(screen.getAllByText(/^\d+ min short$/)).toHaveLength(4);
});

test("one tap on today's work starts a focus on its task", async () => {
  await renderPlan(SHORT_WEEK);

  await pressButton("Focus on Essay draft");

  expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen();
  expect(screen.getByText("Essay draft")).toBeOnTheScreen();
});

test("a one-tap estimate adds to the time already logged", async () => {
  const app = await renderPlan(PAST_ESTIMATE);

  await pressButton("1 h left for Lab report");

  expect(await app.readCollection("tasks")).toMatchObject([{ estimateMin: 85, status: "open" }]);
});

test("Undo restores the previous estimate", async () => {
  const app = await renderPlan(PAST_ESTIMATE);
  await pressButton("1 h left for Lab report");

  await pressButton("Undo");

  expect(await app.readCollection("tasks")).toMatchObject([{ estimateMin: 20 }]);
});

test("an estimate that cannot be saved shows an error", async () => {
  const app = await renderPlan(PAST_ESTIMATE);
  app.platform.sqlite.failWrites();

  await pressButton("1 h left for Lab report");

  expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't save/);
});
