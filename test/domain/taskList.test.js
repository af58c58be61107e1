import { filterTasks, groupTasksByDueDate, toListItems } from "@/domain/taskList";
import { toTimestamp } from "@/domain/time";
import { buildTask } from "../helpers/builders";

test.each([
  ["2027-01-14T09:40", "overdue"],
  ["2027-01-14T09:42", "today"],
  ["2027-01-14T23:59:59", "today"],
  ["2027-01-15T00:00", "upcoming"],
  [null, "noDate"],
])("on 14 January at 09:41, a task due %s is in the group %s", (due, expectedGroup) => {
  const task = buildTask({ dueAt: due && toTimestamp(due) });

  expect(groupTasksByDueDate([task], Date.now())[expectedGroup]).toEqual([task]);
});

test("a completed task is never overdue", () => {
  const task = buildTask({ dueAt: "2027-01-10T08:00:00.000Z", completedAt: "2027-01-12T08:00:00.000Z" });

  expect(groupTasksByDueDate([task], Date.now())).toMatchObject({ overdue: [], completed: [task] });
});

test("toListItems has no header for an empty group", () => {
  expect(toListItems({ overdue: [], today: [buildTask(), buildTask()] })).toMatchObject([
    { type: "header", group: "today", taskCount: 2 },
    { type: "task", isFirst: true, isLast: false },
    { type: "task", isFirst: false, isLast: true },
  ]);
});

test("filterTasks requires both the category and the priority to match", () => {
  const tasks = [
    buildTask({ title: "Both", categoryId: "history", priority: "high" }),
    buildTask({ title: "Category", categoryId: "history" }),
    buildTask({ title: "Priority", priority: "high" }),
  ];

  expect(filterTasks(tasks, { categoryId: "history", priority: "high" })).toMatchObject([{ title: "Both" }]);
});
