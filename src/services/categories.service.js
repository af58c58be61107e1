import { selectRows } from "@/db/rows.queries";
import { categoriesTable } from "@/db/tables";

export async function listCategories(context) {
  const categories = await selectRows(context.db, categoriesTable);
  return categories.sort((first, second) => first.name.localeCompare(second.name));
}
