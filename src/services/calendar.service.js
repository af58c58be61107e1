import { selectImportRecords, selectTasksByIds } from "@/db/calendar.queries";
import { upsertCollections } from "@/db/rows.queries";
import { buildImportItems, getTaskChanges, hasTask, shouldRecordUnchecked } from "@/domain/calendar/importItems";
import { parseCalendar } from "@/domain/calendar/parseCalendar";
import { toCategoryName, toTaskNotes, toTaskTitle } from "@/domain/calendar/taskFields";
import { applyTaskChanges, buildNewTask } from "@/domain/tasks";
import { toTimestamp } from "@/domain/time";
import { ValidationError } from "@/domain/validation";
import { findOrCreateCategories } from "./categories.service";
import { commitChange } from "./changes.service";

const MAX_FILE_MB = 10;

/** Resolves to the file that the student chose, or to null. */
export function pickCalendarFile(context) {
  return context.platform.files.pickFile().catch(throwUnreadableFile);
}

/**
 * Reads a picked file and resolves to { id, fileName, items, warnings }; see buildImportItems and parseCalendar.
 * It writes nothing. An event with no title gets defaultTitle.
 */
export async function previewCalendar(context, file, defaultTitle) {
  if (file.sizeBytes > MAX_FILE_MB * 1024 * 1024) {
    throw new ValidationError(`sizeBytes must be at most ${MAX_FILE_MB} MB, received ${file.sizeBytes}`, {
      messageKey: "calendar.errors.tooLarge",
      params: { limit: MAX_FILE_MB },
    });
  }

  const nowMs = Date.now();
  const text = await file.readText().catch(throwUnreadableFile);
  const { events, warnings } = await parseCalendar(text, nowMs);
  const titledEvents = events.map((event) => ({ ...event, title: event.title || defaultTitle }));
  const items = await loadImportItems(context.db, titledEvents, nowMs);
  return { id: context.platform.createId(), fileName: file.name, items, warnings };
}

/**
 * Adds or updates a task for each item of preview whose event id is in the set checkedIds, in one transaction.
 * Resolves to { addedCount, updatedCount }.
 */
export function importCalendar(context, preview, checkedIds) {
  return commitChange(context, ["categories", "tasks"], async (tx) => {
    const nowMs = Date.now();
    const events = preview.items.map((item) => item.event);
    // A notification can open the task editor over the preview, so the tasks may have changed since it was built.
    const items = await loadImportItems(tx, events, nowMs);
    const checkedItems = items.filter((item) => checkedIds.has(item.event.id));
    const addedEvents = checkedItems.filter((item) => !hasTask(item)).map((item) => item.event);

    const addedTasksByEventId = await buildAddedTasks(context, tx, addedEvents, nowMs);
    const updatedTasks = await buildUpdatedTasks(tx, checkedItems.filter(hasTask), nowMs);
    const calendarEvents = items
      .filter((item) => checkedIds.has(item.event.id) || shouldRecordUnchecked(item))
      .map(({ event: { id, title, dueAt }, record }) => ({
        id,
        taskId: addedTasksByEventId.get(id)?.id ?? record?.taskId ?? null,
        title,
        dueAt,
        updatedAt: toTimestamp(nowMs),
      }));

    await upsertCollections(tx, { tasks: [...addedTasksByEventId.values(), ...updatedTasks], calendarEvents });
    return { addedCount: addedEvents.length, updatedCount: updatedTasks.length };
  });
}

function throwUnreadableFile(error) {
  throw new ValidationError(`file is unreadable: ${error.message}`, { messageKey: "calendar.errors.unreadable" });
}

async function loadImportItems(db, events, nowMs) {
  const eventIds = events.map((event) => event.id);
  return buildImportItems(events, await selectImportRecords(db, eventIds), nowMs);
}

/** Returns a Map from event id to new task, and inserts a category for each course that has none. */
async function buildAddedTasks(context, tx, events, nowMs) {
  const categoryNames = new Set(events.flatMap(({ course }) => (course ? toCategoryName(course) : [])));
  const categoryIdsByName = await findOrCreateCategories(context, tx, [...categoryNames]);

  const buildTask = (event) =>
    buildNewTask({
      id: context.platform.createId(),
      nowMs,
      title: toTaskTitle(event.title),
      notes: toTaskNotes(event),
      dueAt: event.dueAt,
      categoryId: event.course && categoryIdsByName.get(toCategoryName(event.course)),
    });
  return new Map(events.map((event) => [event.id, buildTask(event)]));
}

async function buildUpdatedTasks(tx, items, nowMs) {
  const itemsByTaskId = new Map(items.map((item) => [item.record.taskId, item]));
  const tasks = await selectTasksByIds(tx, [...itemsByTaskId.keys()]);
  return tasks.map((task) => applyTaskChanges(task, getTaskChanges(itemsByTaskId.get(task.id), task), nowMs));
}
