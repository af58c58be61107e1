import { screen } from "expo-router/testing-library";
import { buildCategory, buildSession, buildTask } from "../helpers/builders";
import { advanceTime, pressButton, pressControl, renderApp } from "../helpers/renderApp";

const DAY_MS = 24 * 60 * 60 * 1000;

function renderStats(data) {
  return renderApp({ url: "/stats", data });
}

test.each([
  ["Monday", "2027-01-11T12:00"],
  ["Tuesday", "2027-01-12T12:00"],
  ["Wednesday", "2027-01-13T12:00"],
  ["Thursday", "2027-01-14T12:00"],
  ["Friday", "2027-01-15T12:00"],
  ["Saturday", "2027-01-16T12:00"],
  ["Sunday", "2027-01-17T12:00"],
])("check 7: on a %s, sessions on the last 3 days make a streak of 3 and 3 active days", async (_, now) => {
  jest.setSystemTime(new Date(now));
  const morningMs = new Date(now).setHours(8);
  const sessions = [0, 1, 2].map((dayOffset) =>
    buildSession({ startedAt: new Date(morningMs - dayOffset * DAY_MS).toISOString() }),
  );

  await renderStats({ sessions });

  expect(screen.getByLabelText("Current streak: 3 days. Best streak: 3")).toBeOnTheScreen();
  expect(screen.getByLabelText("Active days: 3 of 7")).toBeOnTheScreen();
});

test("a completed task is counted before there is any session", async () => {
  await renderStats({ tasks: [buildTask({ completedAt: "2027-01-14T08:00:00.000Z" })] });

  expect(screen.getByLabelText("Tasks completed: 1")).toBeOnTheScreen();
  expect(screen.getByText("Finish a focus session to see stats")).toBeOnTheScreen();
});

test("the period switch changes the hours studied", async () => {
  await renderStats({
    sessions: [
      buildSession({ durationSec: 300 }),
      buildSession({ startedAt: "2027-01-01T10:00", durationSec: 3600 }),
      buildSession({ startedAt: "2026-03-01T10:00", durationSec: 7200 }),
    ],
  });
  expect(screen.getByLabelText("Hours studied: 0.1 h")).toBeOnTheScreen();

  await pressControl("radio", "Month");
  expect(screen.getByLabelText("Hours studied: 1.1 h")).toBeOnTheScreen();

  await pressControl("radio", "All");
  expect(screen.getByLabelText("Hours studied: 3.1 h")).toBeOnTheScreen();
});

test("tapping a bar shows its day and value in place of the average", async () => {
  await renderStats({ sessions: [buildSession({ startedAt: "2027-01-12T10:00", durationSec: 4200 })] });
  const headline = screen.getByLabelText(/^Study time chart/);
  expect(headline).toHaveTextContent(/^10 min.*a day on average$/);

  await pressButton(/12 January: 70 min$/);

  expect(headline).toHaveTextContent(/^70 min.*12 January$/);
});

test("each chart has a text summary", async () => {
  await renderStats({
    categories: [buildCategory({ id: "history" })],
    tasks: [buildTask({ id: "essay", categoryId: "history" })],
    sessions: [buildSession({ taskId: "essay", startedAt: "2027-01-12T10:00", durationSec: 8400 })],
  });

  expect(
    screen.getByLabelText(/20 min a day on average, with a goal of 120 min.*12 January: 140 min$/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("History: 2 h 20 min, 100%")).toBeOnTheScreen();
  expect(screen.getByText("1 active day in the last 18 weeks")).toBeOnTheScreen();
  expect(screen.getByText("Goal reached on 1 day")).toBeOnTheScreen();
});

test("This week restarts at midnight while the tab is open", async () => {
  jest.setSystemTime(new Date("2027-01-17T23:59"));
  await renderStats({ sessions: [buildSession()] });
  expect(screen.getByLabelText("This week: 25 min")).toBeOnTheScreen();

  await advanceTime(60_000);

  expect(screen.getByLabelText("This week: 0 min")).toBeOnTheScreen();
});

test("Retry loads the stats after a failed read", async () => {
  const { platform } = await renderStats({ sessions: [buildSession()] });
  platform.sqlite.failStatements((sql) => sql.includes("FROM sessions"));
  await pressControl("radio", "Month");
  platform.sqlite.stopFailing();

  await pressButton("Retry");

  expect(screen.getByLabelText("Active days: 1 of 30")).toBeOnTheScreen();
});
