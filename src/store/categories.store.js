import { listCategories } from "@/services/categories.service";
import { createDataStore } from "./createDataStore";

export function createCategoriesStore(context) {
  return createDataStore(context, ["categories"], async () => ({ categories: await listCategories(context) }));
}
