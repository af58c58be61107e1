import { fireEvent, screen } from "expo-router/testing-library";
import { buildSession, buildTask } from "../helpers/builders";
import { DEFAULT_NOW } from "../helpers/constants";
import { flushEffects, pickDateTime, pressButton, pressControl, renderApp, typeText } from "../helpers/renderApp";

const tasks = [buildTask({ id: "essay" })];
const timedSession = buildSession({
  id: "timed",
  kind: "stopwatch",
  startedAt: "2027-01-13T09:00:37.250Z",
  durationSec: 1147,
});
const laps = [{ id: "lap", sessionId: "timed", index: 1, splitMs: 4200, totalMs: 4200 }];

function renderWithSession(url) {
  return renderApp({ url, data: { tasks, sessions: [timedSession], laps } });
}

test("a forgotten session added from the empty state appears in Stats", async () => {
  const { platform } = await renderApp({ url: "/stats" });
  await pressButton("Add session");

  await typeText("Minutes", "90");
  await pressButton(/^Date/);
  await pickDateTime(platform, "2027-01-12T00:00");
  await pressButton("Save");

  expect(screen.getByRole("button", { name: /12 January: 90 min$/ })).toBeOnTheScreen();
});

test("a longer new session starts earlier instead of ending in the future", async () => {
  const app = await renderApp({ url: "/session/new" });

  await pressButton("2 h");
  await pressButton("Save");

  expect(await app.readCollection("sessions")).toMatchObject([
    { startedAt: "2027-01-14T06:41:00.000Z", endedAt: DEFAULT_NOW },
  ]);
});

test("a session that would end in the future is refused", async () => {
  const app = await renderApp({ url: "/session/new" });

  await pressButton(/^Started/);
  await pickDateTime(app.platform, "2027-01-14T09:30");
  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(/can't end in the future/);
  expect(await app.readCollection("sessions")).toEqual([]);
});

test("a new session warns when it overlaps another", async () => {
  await renderApp({ url: "/session/new", data: { sessions: [buildSession({ startedAt: "2027-01-14T09:00" })] } });
  await flushEffects();

  expect(screen.getByText(/You already have one from 9:00 AM to 9:25 AM/)).toBeOnTheScreen();
});

test("correcting the task leaves the times exact", async () => {
  const app = await renderWithSession("/session/timed");

  await pressButton(/^Task/);
  await pressControl("radio", "Essay draft");
  await pressButton("Save");

  expect(await app.readCollection("sessions")).toEqual([{ ...timedSession, taskId: "essay", updatedAt: DEFAULT_NOW }]);
});

test("correcting the minutes keeps the seconds and the start", async () => {
  const app = await renderWithSession("/session/timed");

  await typeText("Minutes", "10");
  await pressButton("Save");

  expect(await app.readCollection("sessions")).toMatchObject([
    { startedAt: "2027-01-13T09:00:37.250Z", durationSec: 607 },
  ]);
});

test("a failed save shows an error and keeps what was typed", async () => {
  const { platform } = await renderWithSession("/session/timed");
  await typeText("Minutes", "10");
  platform.sqlite.failWrites();

  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't save that/);
  expect(screen.getByLabelText("Minutes")).toHaveDisplayValue("10");
});

test("leaving with an unsaved correction asks first", async () => {
  await renderWithSession("/session/timed");
  await typeText("Minutes", "10");

  await pressButton("Back");

  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

test("a stopwatch session shows its laps", async () => {
  await renderWithSession("/session/timed");

  expect(screen.getByLabelText(/^Lap 1.*04\.20/)).toBeOnTheScreen();
});

test("Undo restores a session deleted in the editor", async () => {
  await renderWithSession("/sessions");
  await pressButton(/^Study session/);
  await pressButton("Delete session");
  expect(screen.getByText("No sessions yet")).toBeOnTheScreen();

  await pressButton("Undo");

  expect(screen.getByRole("button", { name: "Study session, 10:00 AM, 19 min" })).toBeOnTheScreen();
});

test("Delete tapped twice closes only the editor", async () => {
  await renderWithSession("/sessions");
  await pressButton(/^Study session/);

  fireEvent.press(screen.getByRole("button", { name: "Delete session" }));
  await pressButton("Delete session");

  expect(screen).toHavePathname("/sessions");
});

test("an unknown session id shows that the session is missing", async () => {
  await renderApp({ url: "/session/missing" });

  expect(screen.getByText("Session not found")).toBeOnTheScreen();
});

test("a session added from a task's history is the only one listed there", async () => {
  await renderWithSession("/sessions?taskId=essay");

  await pressButton("Add session");
  await pressButton("Save");

  expect(screen.getByRole("button", { name: /min$/ })).toHaveAccessibleName("Essay draft, 9:16 AM, 25 min");
});

test("a session added from the task editor is listed there on return", async () => {
  await renderWithSession("/task/essay");

  await pressButton("Add session");
  await pressButton("Save");

  expect(screen.getByRole("button", { name: /^Today, 9:16 AM/ })).toHaveTextContent(/25 min/);
});

test("a task with more than five sessions links to its own history", async () => {
  const sessions = Array.from({ length: 6 }, () => buildSession({ taskId: "essay" }));
  await renderApp({ url: "/task/essay", data: { tasks, sessions } });
  await flushEffects();

  await pressButton("Show all 6 sessions");

  expect(screen).toHavePathnameWithParams("/sessions?taskId=essay");
});
