import { deleteRow, selectRow, upsertRows } from "@/db/rows.queries";
import { tasksTable, todosTable } from "@/db/tables";
import { deleteDoneTodos, selectDoneTodos, selectNewestTodos } from "@/db/todos.queries";
import { todoSchema } from "@/domain/schemas";
import { buildNewTask } from "@/domain/tasks";
import { toTimestamp } from "@/domain/time";
import { toTaskFields } from "@/domain/todos";
import { parseEntity } from "@/domain/validation";
import { commitChange } from "./changes.service";

/** Newest first. Checking a todo does not move it. */
export function listTodos(context, { limit }) {
  return selectNewestTodos(context.db, limit);
}

export async function createTodo(context, text) {
  const now = toTimestamp(Date.now());
  const id = context.platform.createId();
  const todo = parseEntity(todoSchema, { id, text, done: false, createdAt: now, updatedAt: now });
  await commitChange(context, ["todos"], (tx) => upsertRows(tx, todosTable, [todo]));
}

/** changes holds text, done or both. */
export function updateTodo(context, todoId, changes) {
  return commitChange(context, ["todos"], async (tx) => {
    const previousTodo = await selectRow(tx, todosTable, todoId);
    const todo = parseEntity(todoSchema, { ...previousTodo, ...changes, updatedAt: toTimestamp(Date.now()) });
    await upsertRows(tx, todosTable, [todo]);
  });
}

/** Returns the deleted todos, for restoreTodos. */
export function deleteTodo(context, todoId) {
  return commitChange(context, ["todos"], async (tx) => {
    const todo = await selectRow(tx, todosTable, todoId);
    await deleteRow(tx, todosTable, todoId);
    return todo ? [todo] : [];
  });
}

/** Returns the deleted todos, for restoreTodos. */
export function clearDoneTodos(context) {
  return commitChange(context, ["todos"], async (tx) => {
    const todos = await selectDoneTodos(tx);
    await deleteDoneTodos(tx);
    return todos;
  });
}

export function restoreTodos(context, todos) {
  return commitChange(context, ["todos"], (tx) => upsertRows(tx, todosTable, todos));
}

/** Replaces a todo with an open task made from text, which may hold unsaved edits. Returns the task's id. */
export async function convertTodoToTask(context, todoId, text) {
  const task = buildNewTask({ id: context.platform.createId(), nowMs: Date.now(), ...toTaskFields(text) });
  await commitChange(context, ["todos", "tasks"], async (tx) => {
    await deleteRow(tx, todosTable, todoId);
    await upsertRows(tx, tasksTable, [task]);
  });
  return task.id;
}
