import {
  createCategory,
  deleteCategory,
  findOrCreateCategories,
  listCategoriesWithTaskCount,
  updateCategory,
} from "@/services/categories.service";
import { buildCategory, buildTask } from "../helpers/builders";
import { createTestContext, readCollection } from "../helpers/testContext";

const HISTORY = buildCategory({ id: "history", name: "History", color: "#2563EB" });
const ECONOMICS = buildCategory({ id: "economics", name: "Économie", color: "#7C3AED" });

function resolveNames(context, names) {
  return context.db.runTransaction((tx) => findOrCreateCategories(context, tx, names));
}

test("createCategory stores the trimmed name and the color", async () => {
  const context = await createTestContext();

  await createCategory(context, { name: " Physics ", color: "#15803D" });

  expect(await readCollection(context, "categories")).toMatchObject([{ name: "Physics", color: "#15803D" }]);
});

test.each([
  ["   ", "common.errors.required"],
  ["x".repeat(31), "common.errors.tooLong"],
  ["economie", "categories.duplicateName"],
])("createCategory rejects the name %j with %s", async (name, messageKey) => {
  const context = await createTestContext({ categories: [ECONOMICS] });

  await expect(createCategory(context, { name })).rejects.toMatchObject({ field: "name", messageKey });
});

test("updateCategory stores the name and color with a new updatedAt", async () => {
  const context = await createTestContext({ categories: [HISTORY] });

  await updateCategory(context, { id: "history", name: "Modern history", color: "#15803D" });

  expect(await readCollection(context, "categories")).toMatchObject([
    { id: "history", name: "Modern history", color: "#15803D", updatedAt: "2027-01-14T08:41:00.000Z" },
  ]);
});

test("updateCategory rejects the name of another category", async () => {
  const context = await createTestContext({ categories: [HISTORY, ECONOMICS] });

  await expect(updateCategory(context, { ...ECONOMICS, name: "history" })).rejects.toMatchObject({
    messageKey: "categories.duplicateName",
    params: { name: "History" },
  });
});

test("updateCategory recolors one of two categories that already share a name", async () => {
  const context = await createTestContext({ categories: [HISTORY, { ...HISTORY, id: "merged" }] });

  await updateCategory(context, { id: "merged", name: "History", color: "#15803D" });

  expect(await readCollection(context, "categories")).toMatchObject([{ color: "#2563EB" }, { color: "#15803D" }]);
});

test("listCategoriesWithTaskCount counts open and completed tasks", async () => {
  const context = await createTestContext({
    categories: [HISTORY, ECONOMICS],
    tasks: [
      buildTask({ categoryId: "history" }),
      buildTask({ categoryId: "history", completedAt: "2027-01-10T10:00:00.000Z" }),
      buildTask(),
    ],
  });

  expect(await listCategoriesWithTaskCount(context)).toMatchObject([
    { name: "Économie", taskCount: 0 },
    { name: "History", taskCount: 2 },
  ]);
});

test("deleteCategory keeps the category's tasks with a null categoryId", async () => {
  const context = await createTestContext({ categories: [HISTORY], tasks: [buildTask({ categoryId: "history" })] });

  await deleteCategory(context, "history");

  expect(await readCollection(context, "tasks")).toMatchObject([{ title: "Essay draft", categoryId: null }]);
});

test("findOrCreateCategories matches a stored name regardless of case and accents", async () => {
  const context = await createTestContext({ categories: [ECONOMICS] });

  expect(await resolveNames(context, ["ECONOMIE "])).toEqual(new Map([["ECONOMIE ", "economics"]]));
});

test("findOrCreateCategories creates one category for two spellings of a new name", async () => {
  const context = await createTestContext();

  const idsByName = await resolveNames(context, ["Physics", "physics"]);

  expect(await readCollection(context, "categories")).toMatchObject([
    { id: idsByName.get("physics"), name: "Physics" },
  ]);
});

test("findOrCreateCategories gives each new category a least-used color", async () => {
  const context = await createTestContext({ categories: [HISTORY, ECONOMICS] });

  await resolveNames(context, ["Physics", "Latin"]);

  const categories = await readCollection(context, "categories");
  expect(categories.map(({ color }) => color)).toEqual(["#2563EB", "#7C3AED", "#C2410C", "#15803D"]);
});
