import { completeTask, reopenTask, undoCompletion } from "@/services/taskCompletion.service";
import { getTaskDetail, saveTask } from "@/services/tasks.service";
import { buildSubtask, buildTask } from "../helpers/builders";
import { createTestContext, readCollection } from "../helpers/testContext";

const essay = buildTask({ id: "essay" });
const review = buildTask({ id: "review", repeatRule: "daily", dueAt: "2027-01-14T16:00:00.000Z" });

test("completeTask stamps completedAt", async () => {
  const context = await createTestContext({ tasks: [essay] });

  await completeTask(context, "essay");

  expect(await readCollection(context, "tasks")).toMatchObject([
    { status: "done", completedAt: "2027-01-14T08:41:00.000Z" },
  ]);
});

test("reopenTask clears completedAt", async () => {
  const context = await createTestContext({ tasks: [essay] });
  await completeTask(context, "essay");

  await reopenTask(context, "essay");

  expect(await readCollection(context, "tasks")).toMatchObject([{ status: "open", completedAt: null }]);
});

test("the next occurrence has the subtasks, unchecked", async () => {
  const context = await createTestContext({
    tasks: [review],
    subtasks: [buildSubtask({ taskId: "review", done: true })],
  });

  const successor = await completeTask(context, "review");

  expect(await getTaskDetail(context, { taskId: successor.id })).toMatchObject({
    status: "open",
    subtasks: [{ title: "Collect sources", done: false }],
  });
});

test("reopening and completing a repeating task again creates no second copy", async () => {
  const context = await createTestContext({ tasks: [review] });
  await completeTask(context, "review");

  await reopenTask(context, "review");
  await completeTask(context, "review");

  expect(await readCollection(context, "tasks")).toHaveLength(2);
});

test("undoCompletion removes the next occurrence and lets the task repeat again", async () => {
  const context = await createTestContext({ tasks: [review] });

  await undoCompletion(context, "review", await completeTask(context, "review"));

  expect(await readCollection(context, "tasks")).toMatchObject([{ id: "review", status: "open", hasSuccessor: false }]);
});

test("a repeat rule without a due date creates no occurrence", async () => {
  const context = await createTestContext({ tasks: [{ ...review, dueAt: null }] });

  expect(await completeTask(context, "review")).toBeNull();
});

describe("a monthly task due 30 January", () => {
  async function completeJanuary() {
    const context = await createTestContext();
    await saveTask(context, {
      id: "report",
      title: "Report",
      repeatRule: "monthly",
      dueAt: "2027-01-30T08:00:00.000Z",
    });
    return { context, february: await completeTask(context, "report") };
  }

  test("repeats on 28 February, then on 30 March, at 09:00 local time", async () => {
    const { context, february } = await completeJanuary();

    const march = await completeTask(context, february.id);

    expect([february.dueAt, march.dueAt]).toEqual(["2027-02-28T08:00:00.000Z", "2027-03-30T07:00:00.000Z"]);
  });

  test("keeps the 30th when February's occurrence is renamed", async () => {
    const { context, february } = await completeJanuary();

    await saveTask(context, { ...february, title: "Progress report" });

    expect(await completeTask(context, february.id)).toMatchObject({ dueAt: "2027-03-30T07:00:00.000Z" });
  });

  test("follows a due date that the student moves", async () => {
    const { context, february } = await completeJanuary();

    await saveTask(context, { id: february.id, dueAt: "2027-02-15T08:00:00.000Z" });

    expect(await completeTask(context, february.id)).toMatchObject({ dueAt: "2027-03-15T08:00:00.000Z" });
  });
});
