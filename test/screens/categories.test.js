import { screen } from "expo-router/testing-library";
import { buildCategory, buildTask } from "../helpers/builders";
import { advanceTime, pressButton, pressControl, renderApp, submitText, typeText } from "../helpers/renderApp";

const DATA = {
  categories: [buildCategory({ id: "history", name: "History" })],
  tasks: [buildTask({ id: "essay", categoryId: "history" }), buildTask({ categoryId: "history" })],
};

describe("the Categories screen", () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ url: "/categories", data: DATA });
  });

  test("lists a new category", async () => {
    await pressButton("Add category");

    await submitText("Name", "Physics");

    expect(screen.getByRole("button", { name: /Physics/ })).toHaveTextContent(/0 tasks/);
  });

  test("renames and recolors a category", async () => {
    await pressButton(/History/);

    await typeText("Name", "Modern history");
    await pressControl("radio", "Green");
    await pressButton("Save");

    expect(await app.readCollection("categories")).toMatchObject([{ name: "Modern history", color: "#15803D" }]);
  });

  test("states the number of affected tasks before a delete", async () => {
    await pressButton(/History/);

    await pressButton("Delete category");

    expect(screen.getByText("2 tasks will be kept, without a category.")).toBeOnTheScreen();
  });

  test("asks before closing the sheet discards a typed name", async () => {
    await pressButton("Add category");
    await typeText("Name", "Phys");

    await pressButton("Close");
    await advanceTime(500);
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Phys");
  });
});

describe("the category picker", () => {
  test("selects an existing category when its name is typed as a new one", async () => {
    const app = await renderApp({ url: "/task/new", data: { categories: DATA.categories } });
    await typeText("Title", "Read chapter 12");
    await pressButton(/Category/);

    await submitText("New category", "history");
    await pressButton("Save");

    expect(await app.readCollection("tasks")).toMatchObject([{ categoryId: "history" }]);
  });

  test("asks before Manage categories discards a typed name", async () => {
    await renderApp({ url: "/task/new" });
    await pressButton(/Category/);
    await typeText("New category", "Phys");

    await pressButton("Manage categories");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("New category")).toHaveDisplayValue("Phys");
  });

  test("leaves the task editor able to save after its category is deleted", async () => {
    const app = await renderApp({ url: "/task/essay", data: DATA });
    await typeText("Title", "Final essay");
    await pressButton(/Category/);
    await pressButton("Manage categories");
    await pressButton(/History/);
    await pressButton("Delete category");
    await pressButton("Delete");
    await pressButton("Back");

    await pressButton("Save");

    const [task] = await app.readCollection("tasks");
    expect(task).toMatchObject({ title: "Final essay", categoryId: null });
  });
});
