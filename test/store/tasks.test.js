import { deleteTask, saveTask } from "@/services/tasks.service";
import { createTasksStore } from "@/store/tasks.store";
import { buildTask } from "../helpers/builders";
import { createTestContext } from "../helpers/testContext";

const tasks = [
  buildTask({ id: "essay", dueAt: "2027-01-18T08:00:00.000Z" }),
  buildTask({ id: "midterm", dueAt: "2027-01-20T08:00:00.000Z" }),
  buildTask({ id: "report", completedAt: "2027-01-12T08:00:00.000Z" }),
];

async function listOpenIds(store) {
  await jest.advanceTimersByTimeAsync(0);
  return store.getState().openTasks.map(({ id }) => id);
}

test.each([
  ["an earlier due date moves its task up", { id: "midterm", dueAt: "2027-01-15T08:00:00.000Z" }, ["midterm", "essay"]],
  ["a new undated task adds it last", { id: "quiz", title: "Quiz" }, ["essay", "midterm", "quiz"]],
  ["a completed task leaves it out", { id: "report", title: "Lab report" }, ["essay", "midterm"]],
])("saving %s", async (_, fields, expectedIds) => {
  const context = await createTestContext({ tasks });
  const store = await createTasksStore(context);

  await saveTask(context, fields);

  expect(await listOpenIds(store)).toEqual(expectedIds);
});

test("a save after a failed reload also picks up the change that was missed", async () => {
  const context = await createTestContext({ tasks });
  const store = await createTasksStore(context);
  context.platform.sqlite.failStatements((sql) => sql.includes("subtaskCount"));
  await deleteTask(context, "essay");
  context.platform.sqlite.stopFailing();

  await saveTask(context, { id: "midterm", title: "Midterm" });

  expect(await listOpenIds(store)).toEqual(["midterm"]);
});
