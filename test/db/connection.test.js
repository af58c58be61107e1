import { prepareDatabase } from "@/db/connection";
import { SchemaVersionError } from "@/db/migrations";
import { deleteRow, upsertRows } from "@/db/rows.queries";
import { tasksTable } from "@/db/tables";
import { createSqliteDevice } from "../fakes/sqlite";
import { buildSubtask, buildTask } from "../helpers/builders";
import { createTestContext, readCollection } from "../helpers/testContext";

test("prepareDatabase migrates a new database to user_version 1", async () => {
  const { db } = await createTestContext();

  expect(await db.getFirst("PRAGMA user_version")).toEqual({ user_version: 1 });
});

test("prepareDatabase rejects a database with a newer user_version", async () => {
  const connection = await createSqliteDevice().openDatabase();
  await connection.execAsync("PRAGMA user_version = 2");

  await expect(prepareDatabase(connection)).rejects.toThrow(SchemaVersionError);
});

test("a failed migration creates no table", async () => {
  const sqlite = createSqliteDevice();
  const connection = await sqlite.openDatabase();
  sqlite.failStatements((sql) => sql === "COMMIT");

  await expect(prepareDatabase(connection)).rejects.toThrow("disk is full");

  expect(await connection.getAllAsync("SELECT name FROM sqlite_schema")).toEqual([]);
});

test("foreign keys are enforced, so deleting a task deletes its subtasks", async () => {
  const context = await createTestContext({
    tasks: [buildTask({ id: "essay" })],
    subtasks: [buildSubtask({ taskId: "essay" })],
  });

  await deleteRow(context.db, tasksTable, "essay");

  expect(await readCollection(context, "subtasks")).toEqual([]);
});

test("a failing transaction does not roll back one that overlaps it", async () => {
  const context = await createTestContext();

  await Promise.allSettled([
    context.db.runTransaction(async (tx) => {
      await upsertRows(tx, tasksTable, [buildTask({ title: "Rolled back" })]);
      throw new Error("write aborted");
    }),
    context.db.runTransaction((tx) => upsertRows(tx, tasksTable, [buildTask({ title: "Committed" })])),
  ]);

  expect(await readCollection(context, "tasks")).toMatchObject([{ title: "Committed" }]);
});

test.each([
  ["an empty title", { title: "" }],
  ["an unknown priority", { priority: "critical" }],
  ["a missing category", { categoryId: "missing" }],
  ["a done status without completedAt", { status: "done" }],
])("the tasks table rejects %s", async (_, overrides) => {
  const { db } = await createTestContext();

  await expect(upsertRows(db, tasksTable, [buildTask(overrides)])).rejects.toThrow("constraint failed");
});

test.each(["Robert'); DROP TABLE tasks;--", '["2027"]', "007", 'Révisions 📚 \\ "x"'])(
  "upsertRows stores the title %s unchanged",
  async (title) => {
    const task = buildTask({ title });
    const context = await createTestContext({ tasks: [task] });

    expect(await readCollection(context, "tasks")).toEqual([task]);
  },
);
