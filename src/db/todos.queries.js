import { selectRows } from "./rows.queries";
import { todosTable } from "./tables";

export function selectNewestTodos(db, limit) {
  return selectRows(db, todosTable, "ORDER BY created_at DESC, rowid DESC LIMIT ?", [limit]);
}

export function selectDoneTodos(db) {
  return selectRows(db, todosTable, "WHERE done = 1");
}

export function deleteDoneTodos(db) {
  return db.run("DELETE FROM todos WHERE done = 1");
}
