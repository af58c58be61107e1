import * as v from "valibot";
import { BACKUP_COLLECTIONS, BACKUP_FORMAT, BACKUP_VERSION, countRows, InvalidBackupError } from "./backupFormat";
import { settingsSchema, timestamp } from "./schemas";

/** The longest that validation holds the JavaScript thread before it lets a frame render. */
const TIME_SLICE_MS = 100;
const MAX_QUOTED_VALUE_LENGTH = 40;

const headerSchema = v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)), exportedAt: timestamp });

/**
 * Validates the whole text of a backup and resolves to { exportedAt, settings, collections }, or rejects with an
 * InvalidBackupError for the first fault. onProgress receives the fraction of rows validated.
 */
export async function parseBackup(text, onProgress = () => {}) {
  const input = parseJson(text);
  if (input?.format !== BACKUP_FORMAT) throw new InvalidBackupError("otherFormat");
  if (input.version > BACKUP_VERSION) throw new InvalidBackupError("newerVersion");

  const { exportedAt } = parseObject(headerSchema, input, {});
  if (!input.settings) throw new InvalidBackupError("missingSection", { section: "settings" });
  const settings = parseObject(settingsSchema, input.settings, { collection: "settings" });
  const collections = await parseCollections(getInputCollections(input), onProgress);
  checkIds(collections);
  return { exportedAt, settings, collections };
}

function parseJson(text) {
  if (text === "") throw new InvalidBackupError("empty");
  try {
    return JSON.parse(text);
  } catch {
    if (!text.includes(BACKUP_FORMAT)) throw new InvalidBackupError("notJson");
    throw new InvalidBackupError(text.startsWith("{") && !text.endsWith("}") ? "truncated" : "malformedJson");
  }
}

function getInputCollections(input) {
  const inputCollections = {};
  for (const { key, isOptional } of BACKUP_COLLECTIONS) {
    inputCollections[key] = isOptional ? (input[key] ?? []) : input[key];
    if (!Array.isArray(inputCollections[key])) throw new InvalidBackupError("missingSection", { section: key });
  }
  return inputCollections;
}

async function parseCollections(inputCollections, onProgress) {
  const collections = {};
  let sliceStartMs = Date.now();

  for (const { key, schema } of BACKUP_COLLECTIONS) {
    const rows = [];
    collections[key] = rows;
    for (const inputRow of inputCollections[key]) {
      rows.push(parseObject(schema, inputRow, { collection: key, rowNumber: rows.length + 1 }));
      if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
        onProgress(countRows(collections) / countRows(inputCollections));
        await new Promise((resolve) => setTimeout(resolve));
        sliceStartMs = Date.now();
      }
    }
  }
  return collections;
}

function parseObject(schema, input, location) {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;

  const [issue] = result.issues;
  if (!issue.path) throw new InvalidBackupError("invalidRow", location);

  const [{ key: field, value }] = issue.path;
  const details = { ...location, field };
  if (value === undefined || value === null || issue.type === "non_empty") {
    throw new InvalidBackupError("missingField", details);
  }
  if (issue.type === "max_length") throw new InvalidBackupError("tooLong", { ...details, limit: issue.requirement });
  const reason = issue.type === "number" ? "notNumber" : "invalidValue";
  throw new InvalidBackupError(reason, { ...details, value: quoteValue(value) });
}

function quoteValue(value) {
  const text = typeof value === "string" ? `“${value}”` : JSON.stringify(value);
  return text.length > MAX_QUOTED_VALUE_LENGTH ? `${text.slice(0, MAX_QUOTED_VALUE_LENGTH)}…` : text;
}

function checkIds(collections) {
  const idsByCollection = {};

  for (const { key, parent } of BACKUP_COLLECTIONS) {
    const ids = new Set();
    idsByCollection[key] = ids;
    for (const row of collections[key]) {
      const location = { collection: key, rowNumber: ids.size + 1 };
      if (ids.has(row.id)) throw new InvalidBackupError("duplicateId", location);
      // A lap of an unsaved stopwatch run has a null parent.
      if (parent && row[parent.field] !== null && !idsByCollection[parent.collection].has(row[parent.field])) {
        throw new InvalidBackupError(`missingParent.${parent.collection}`, location);
      }
      ids.add(row.id);
    }
  }
}
