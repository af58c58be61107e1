import { selectTaskCountsByCategory } from "@/db/categories.queries";
import { deleteRow, selectRows, upsertRows } from "@/db/rows.queries";
import { categoriesTable } from "@/db/tables";
import { findLeastUsedColor, isSameName } from "@/domain/categories";
import { categorySchema } from "@/domain/schemas";
import { toTimestamp } from "@/domain/time";
import { parseEntity, ValidationError } from "@/domain/validation";
import { getAccentHex } from "@/theme/colors";
import { commitChange } from "./changes.service";

/** Ordered so that categories created one after another get clearly different hues. */
const CATEGORY_ACCENTS = ["blue", "orange", "green", "violet", "pink", "teal", "amber", "sky", "indigo", "slate"];

export async function listCategories(context) {
  const categories = await selectRows(context.db, categoriesTable);
  return categories.sort((first, second) => first.name.localeCompare(second.name));
}

export async function listCategoriesWithTaskCount(context) {
  const categories = await listCategories(context);
  const rows = await selectTaskCountsByCategory(context.db);
  const taskCounts = new Map(rows.map(({ categoryId, taskCount }) => [categoryId, taskCount]));
  return categories.map((category) => ({ ...category, taskCount: taskCounts.get(category.id) ?? 0 }));
}

/** Returns the hex color that a category added to categories gets by default. */
export function getDefaultColor(categories) {
  return findLeastUsedColor(categories, CATEGORY_ACCENTS.map(getAccentHex));
}

export function createCategory(context, fields) {
  return commitChange(context, ["categories"], async (tx) => {
    const categories = await selectRows(tx, categoriesTable);
    const category = buildNewCategory(context, categories, fields);
    assertUniqueName(categories, category.name);
    await upsertRows(tx, categoriesTable, [category]);
  });
}

export function updateCategory(context, { id, name, color }) {
  return commitChange(context, ["categories"], async (tx) => {
    const categories = await selectRows(tx, categoriesTable);
    const previousCategory = categories.find((category) => category.id === id);
    const updatedAt = toTimestamp(Date.now());
    const category = parseEntity(categorySchema, { ...previousCategory, name, color, updatedAt });
    // A merged backup can leave two categories with one name, and both must stay editable.
    if (!isSameName(name, previousCategory.name)) assertUniqueName(categories, name);
    await upsertRows(tx, categoriesTable, [category]);
  });
}

/** The foreign key sets the categoryId of the category's tasks to null. */
export function deleteCategory(context, categoryId) {
  return commitChange(context, ["categories", "tasks"], (tx) => deleteRow(tx, categoriesTable, categoryId));
}

/**
 * Returns a Map from each of names to a category id, inserting a category for each name that matches none by
 * isSameName. The caller's commitChange must list the "categories" topic. A blank name, or one longer than
 * MAX_LENGTH.categoryName, throws a ValidationError.
 */
export async function findOrCreateCategories(context, tx, names) {
  const categories = await selectRows(tx, categoriesTable);
  const storedCount = categories.length;
  const idsByName = new Map();

  for (const name of names) {
    let category = categories.find((candidate) => isSameName(candidate.name, name));
    if (!category) {
      category = buildNewCategory(context, categories, { name });
      categories.push(category);
    }
    idsByName.set(name, category.id);
  }

  await upsertRows(tx, categoriesTable, categories.slice(storedCount));
  return idsByName;
}

/** Returns the id of the category with this name, creating it if there is none. */
export async function findOrCreateCategory(context, name) {
  const idsByName = await commitChange(context, ["categories"], (tx) => findOrCreateCategories(context, tx, [name]));
  return idsByName.get(name);
}

function buildNewCategory(context, categories, { name, color = getDefaultColor(categories) }) {
  const now = toTimestamp(Date.now());
  return parseEntity(categorySchema, { id: context.platform.createId(), name, color, createdAt: now, updatedAt: now });
}

function assertUniqueName(categories, name) {
  const duplicate = categories.find((category) => isSameName(category.name, name));
  if (!duplicate) return;

  throw new ValidationError(`name must be unique, received "${name}"`, {
    field: "name",
    messageKey: "categories.duplicateName",
    params: { name: duplicate.name },
  });
}
