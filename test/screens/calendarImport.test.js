import { screen } from "expo-router/testing-library";
import { buildTask } from "../helpers/builders";
import { buildCalendar, buildDeadline, readCalendarFixture } from "../helpers/calendars";
import { pressButton, pressControl, renderApp } from "../helpers/renderApp";

async function chooseFile(app, text) {
  app.platform.files.setPickedFile({ name: "courses.ics", text });
  await pressButton(/^Choose (a|another) file$/);
}

async function renderPreview(text = readCalendarFixture("canvas"), data) {
  const app = await renderApp({ url: "/calendar-import", data });
  await chooseFile(app, text);
  return app;
}

test("the checked deadlines become tasks on the Tasks tab", async () => {
  await renderPreview();
  await pressControl("checkbox", /Series quiz/);

  await pressButton("Add 2 tasks");

  expect(screen).toHavePathname("/");
  expect(screen.getByText("Source analysis")).toBeOnTheScreen();
  expect(screen.queryByText(/Series quiz/)).toBeNull();
});

test("Check all checks the events of its section", async () => {
  await renderPreview();

  await pressButton("Check all, Other events");

  expect(screen.getByRole("checkbox", { name: /Office hours/ })).toBeChecked();
  expect(screen.getByRole("checkbox", { name: /Syllabus quiz/ })).not.toBeChecked();
});

test("another file starts from its own checked deadlines", async () => {
  const app = await renderPreview();

  await chooseFile(app, buildCalendar([buildDeadline()]));

  expect(screen.getByRole("button", { name: "Add 1 task" })).toBeOnTheScreen();
});

test("a deadline that both sides moved is unchecked and shows both dates", async () => {
  await renderPreview(buildCalendar([buildDeadline({ start: "20270208T110000Z" })]), {
    tasks: [buildTask({ id: "task", title: "Essay", dueAt: "2027-01-30T17:00:00.000Z" })],
    calendarEvents: [
      {
        id: "essay",
        taskId: "task",
        title: "Essay",
        dueAt: "2027-02-01T11:00:00.000Z",
        updatedAt: "2027-01-04T08:00:00.000Z",
      },
    ],
  });

  const checkbox = screen.getByRole("checkbox", { name: /Essay/, checked: false });

  expect(checkbox).toHaveTextContent(/8 Feb, 12:00 PM.*Your own date: Sat,? 30 Jan, 6:00 PM/);
});

test.each([
  ["has no deadline", readCalendarFixture("timetable"), "No upcoming deadlines found"],
  ["has no event", buildCalendar([]), "No events to import"],
  ["has an unreadable entry", buildCalendar([buildDeadline(), ["UID:1"]]), /1 entry .* is left out/],
  ["is not a calendar", "<!doctype html>", /This file isn't a calendar/],
])("the screen says so when a file %s", async (_, text, expectedText) => {
  await renderPreview(text);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("cancelling the picker shows no error", async () => {
  await renderApp({ url: "/calendar-import" });

  await pressButton("Choose a file");

  expect(screen.queryByRole("alert")).toBeNull();
});

test("a failed import shows an error and keeps the selection", async () => {
  const app = await renderPreview();
  await pressControl("checkbox", /Series quiz/);
  app.platform.sqlite.failWrites();

  await pressButton("Add 2 tasks");

  expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't save/);
  expect(screen.getByRole("button", { name: "Add 2 tasks" })).toBeEnabled();
});
