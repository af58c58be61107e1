import {
  getTaskDetail,
  listOpenTasks,
  saveTask,
  searchTasks,
  setSubtaskDone,
  setTaskEstimate,
} from "@/services/tasks.service";
import { buildCategory, buildSession, buildSubtask, buildTask } from "../helpers/builders";
import { createTestContext, readCollection } from "../helpers/testContext";

const essay = buildTask({ id: "essay" });
const subtasks = ["Sources", "Outline", "Introduction"].map((title, position) =>
  buildSubtask({ taskId: "essay", title, position }),
);

const listTitles = (rows) => rows.map((row) => row.title);

describe("saveTask", () => {
  test("saving one draft twice stores one task", async () => {
    const context = await createTestContext();
    const draft = { id: "essay", title: "Essay draft", subtasks };

    await Promise.all([saveTask(context, draft), saveTask(context, draft)]);

    expect(await listOpenTasks(context)).toMatchObject([{ title: "Essay draft", subtaskCount: 3 }]);
  });

  test("14:00 in Berlin on the day daylight saving ends is unchanged after two saves", async () => {
    const context = await createTestContext();
    await saveTask(context, { id: "essay", title: "Essay draft", dueAt: new Date("2027-10-31T14:00").toISOString() });

    await saveTask(context, await getTaskDetail(context, { taskId: "essay" }));

    expect(await readCollection(context, "tasks")).toMatchObject([{ dueAt: "2027-10-31T13:00:00.000Z" }]);
  });

  test.each([
    ["a whitespace title", { title: " \t" }, "title"],
    ["a title of 121 characters", { title: "a".repeat(121) }, "title"],
    ["a description of 5,001 characters", { notes: "a".repeat(5001) }, "notes"],
    ["an estimate of 0", { estimateMin: 0 }, "estimateMin"],
    ["an empty subtask", { subtasks: [{ id: "empty", title: "", done: false }] }, "subtasks.0.title"],
  ])("%s is rejected and nothing is stored", async (_, fields, field) => {
    const context = await createTestContext();

    await expect(saveTask(context, { id: "essay", title: "Essay draft", ...fields })).rejects.toMatchObject({ field });

    expect(await readCollection(context, "tasks")).toEqual([]);
  });

  test("the subtask list replaces the stored one, in its order", async () => {
    const context = await createTestContext({ tasks: [essay], subtasks });
    const conclusion = { id: "conclusion", title: "Conclusion", done: false };

    await saveTask(context, { id: "essay", subtasks: [subtasks[2], conclusion, subtasks[0]] });

    const task = await getTaskDetail(context, { taskId: "essay" });
    expect(listTitles(task.subtasks)).toEqual(["Introduction", "Conclusion", "Sources"]);
  });

  test("a save that changes nothing keeps updatedAt", async () => {
    const context = await createTestContext({ tasks: [essay] });

    await saveTask(context, { id: "essay", title: "Essay draft " });

    expect(await readCollection(context, "tasks")).toMatchObject([{ updatedAt: "2027-01-04T08:00:00.000Z" }]);
  });

  test("only a changed subtask gets a new updatedAt", async () => {
    const context = await createTestContext({ tasks: [essay], subtasks });

    await saveTask(context, { id: "essay", subtasks: [subtasks[0], { ...subtasks[1], title: "Plan" }] });

    expect(await readCollection(context, "subtasks")).toMatchObject([
      { updatedAt: "2027-01-04T08:00:00.000Z" },
      { updatedAt: "2027-01-14T08:41:00.000Z" },
    ]);
  });

  test("a categoryName that matches no category creates one", async () => {
    const context = await createTestContext({ tasks: [essay] });

    await saveTask(context, { id: "essay", categoryName: "History" });

    const [{ categoryId }] = await readCollection(context, "tasks");
    expect(await readCollection(context, "categories")).toMatchObject([{ id: categoryId, name: "History" }]);
  });

  test("the id of a deleted category is stored as null", async () => {
    const context = await createTestContext({ tasks: [essay] });

    await saveTask(context, { id: "essay", categoryId: "deleted" });

    expect(await readCollection(context, "tasks")).toMatchObject([{ categoryId: null }]);
  });
});

test("checking every subtask leaves the task open", async () => {
  const context = await createTestContext({ tasks: [essay], subtasks });

  for (const { id } of subtasks) await setSubtaskDone(context, id, true);

  expect(await listOpenTasks(context)).toMatchObject([{ subtaskCount: 3, doneSubtaskCount: 3 }]);
});

test("an estimate below the logged time leaves the task open", async () => {
  const context = await createTestContext({ tasks: [essay], sessions: [buildSession({ taskId: "essay" })] });

  await setTaskEstimate(context, "essay", 20);

  expect(await listOpenTasks(context)).toMatchObject([{ estimateMin: 20, loggedSec: 1500 }]);
});

describe("searchTasks", () => {
  const DEFAULT_PARAMS = { searchText: "", categoryId: null, priority: null, isCompleted: false, limit: 40 };
  const data = {
    categories: [buildCategory({ id: "history" })],
    tasks: [
      buildTask({ title: "Old résumé", categoryId: "history", completedAt: "2027-01-05T08:00:00.000Z" }),
      buildTask({ title: "Score 100%", priority: "high", completedAt: "2027-01-06T08:00:00.000Z" }),
      buildTask({ title: "Apply", notes: "Attach the RÉSUMÉ" }),
      buildTask({ title: "Read 1000 words", priority: "low", dueAt: "2027-01-20T08:00:00.000Z" }),
      buildTask({ title: "Midterm", priority: "urgent", dueAt: "2027-01-20T08:00:00.000Z" }),
    ],
  };

  test.each([
    [{}, ["Midterm", "Read 1000 words", "Apply", "Score 100%", "Old résumé"]],
    [{ limit: 4 }, ["Midterm", "Read 1000 words", "Apply", "Score 100%"]],
    [{ searchText: "resume" }, ["Apply", "Old résumé"]],
    [{ searchText: "100%" }, ["Score 100%"]],
    [{ isCompleted: true }, ["Score 100%", "Old résumé"]],
    [{ isCompleted: true, categoryId: "history" }, ["Old résumé"]],
    [{ isCompleted: true, priority: "high" }, ["Score 100%"]],
  ])("%j returns %j", async (params, expectedTitles) => {
    const context = await createTestContext(data);

    expect(listTitles(await searchTasks(context, { ...DEFAULT_PARAMS, ...params }))).toEqual(expectedTitles);
  });
});
