import {
  clearDoneTodos,
  convertTodoToTask,
  createTodo,
  deleteTodo,
  listTodos,
  restoreTodos,
  updateTodo,
} from "@/services/todos.service";
import { buildTodo } from "../helpers/builders";
import { createTestContext, readCollection } from "../helpers/testContext";

const TODOS = [
  buildTodo({ id: "print", text: "Print", done: true, createdAt: "2027-01-10T08:00:00.000Z" }),
  buildTodo({ id: "email", text: "Email", createdAt: "2027-01-11T08:00:00.000Z" }),
  buildTodo({ id: "pay", text: "Pay", done: true, createdAt: "2027-01-12T08:00:00.000Z" }),
];

let context;

beforeEach(async () => {
  context = await createTestContext({ todos: TODOS });
});

async function listTexts() {
  const todos = await listTodos(context, { limit: 40 });
  return todos.map(({ text }) => text);
}

test("createTodo lists the trimmed text first", async () => {
  await createTodo(context, " Call ");

  expect(await listTexts()).toEqual(["Call", "Pay", "Email", "Print"]);
});

test.each([
  ["whitespace", "  ", "common.errors.required"],
  ["201 characters", "x".repeat(201), "common.errors.tooLong"],
])("createTodo rejects %s", async (_, text, messageKey) => {
  await expect(createTodo(context, text)).rejects.toMatchObject({ messageKey });
});

test("updateTodo checks a todo without changing its index", async () => {
  await updateTodo(context, "email", { done: true });

  const todos = await listTodos(context, { limit: 40 });
  expect(todos[1]).toMatchObject({ text: "Email", done: true, updatedAt: "2027-01-14T08:41:00.000Z" });
});

test("restoreTodos returns a deleted todo to its index", async () => {
  const deletedTodos = await deleteTodo(context, "email");
  expect(await listTexts()).toEqual(["Pay", "Print"]);

  await restoreTodos(context, deletedTodos);

  expect(await listTexts()).toEqual(["Pay", "Email", "Print"]);
});

test("clearDoneTodos keeps the open todos", async () => {
  await clearDoneTodos(context);

  expect(await listTexts()).toEqual(["Email"]);
});

test("convertTodoToTask replaces the todo with an open task", async () => {
  await convertTodoToTask(context, "email", "Email the tutor");

  expect(await listTexts()).toEqual(["Pay", "Print"]);
  expect(await readCollection(context, "tasks")).toMatchObject([
    { title: "Email the tutor", notes: "", status: "open" },
  ]);
});

test("convertTodoToTask uses 120 characters as the title unchanged", async () => {
  await convertTodoToTask(context, "email", "x".repeat(120));

  expect(await readCollection(context, "tasks")).toMatchObject([{ title: "x".repeat(120), notes: "" }]);
});

test.each([
  ["words", `${"chapter ".repeat(24)}nineteen`, `${"chapter ".repeat(14)}chapter…`],
  ["one long word", `See ${"x".repeat(196)}`, `See ${"x".repeat(115)}…`],
  ["emoji", "📚".repeat(100), `${"📚".repeat(59)}…`],
])("convertTodoToTask keeps 200 characters of %s in the description", async (_, text, expectedTitle) => {
  await convertTodoToTask(context, "email", text);

  expect(await readCollection(context, "tasks")).toMatchObject([{ title: expectedTitle, notes: text }]);
});

test("convertTodoToTask keeps the todo when the task cannot be written", async () => {
  context.platform.sqlite.failStatements((sql) => sql.startsWith("INSERT INTO tasks"));

  await expect(convertTodoToTask(context, "email", "Email")).rejects.toThrow("database or disk is full");

  expect(await listTexts()).toEqual(["Pay", "Email", "Print"]);
});
