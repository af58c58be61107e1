import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { DATABASE_NAME } from "./core";

const DATABASE_FILE_NAMES = [DATABASE_NAME, `${DATABASE_NAME}-wal`, `${DATABASE_NAME}-shm`];

const snapshotDirectory = new Directory(Paths.document, "snapshots");
const archiveDirectory = new Directory(Paths.document, "archive");
const exportDirectory = new Directory(Paths.cache, "exports");
// expo-sqlite and expo-document-picker choose these two names.
const databaseDirectory = new Directory(Paths.document, "SQLite");
const pickerDirectory = new Directory(Paths.cache, "DocumentPicker");

/** A file is { name, sizeBytes, readText() }, and chunks is the text of a file as an array of strings. */
export function createFiles() {
  return {
    pickFile,
    shareBackup,
    listSnapshotFiles,
    writeSnapshotFile,
    deleteSnapshotFile,
    archiveDatabase,
    deleteAllFiles,
  };
}

/** Resolves to a file, or to null when the student cancels. */
async function pickFile() {
  // The picker copies each chosen file, whatever its size, and never deletes the copy.
  deleteIfExists(pickerDirectory);
  // Android providers label .json and .ics files as text or binary, so a type filter would hide them.
  const result = await getDocumentAsync({ type: "*/*" });
  if (result.canceled) return null;

  const [asset] = result.assets;
  return { ...describeFile(new File(asset.uri)), name: asset.name };
}

/** The file stays until the next export, because on Android the receiving app may read it after the sheet closes. */
async function shareBackup(name, chunks) {
  deleteIfExists(exportDirectory);
  const file = new File(exportDirectory, name);
  writeChunks(file, chunks);
  await shareAsync(file.uri, { mimeType: "application/json" });
}

async function listSnapshotFiles() {
  return snapshotDirectory.exists ? snapshotDirectory.list().map(describeFile) : [];
}

/** An interrupted write leaves only the temporary file, which the next write replaces. */
async function writeSnapshotFile(name, chunks) {
  const file = new File(snapshotDirectory, "snapshot.tmp");
  writeChunks(file, chunks);
  file.moveSync(new File(snapshotDirectory, name), { overwrite: true });
}

async function deleteSnapshotFile(name) {
  deleteIfExists(new File(snapshotDirectory, name));
}

/** Moves the closed database to archive/<directoryName>. Resolves to the function that moves it back. */
async function archiveDatabase(directoryName) {
  const directory = new Directory(archiveDirectory, directoryName);
  directory.create({ intermediates: true });
  moveDatabaseFiles(databaseDirectory, directory);

  return async function unarchiveDatabase() {
    moveDatabaseFiles(directory, databaseDirectory);
    directory.delete();
  };
}

/** Deletes every copy of the student's data outside the live database. */
async function deleteAllFiles() {
  [snapshotDirectory, archiveDirectory, exportDirectory, pickerDirectory].forEach(deleteIfExists);
}

function moveDatabaseFiles(sourceDirectory, targetDirectory) {
  // A write-ahead log left by another database would corrupt this one.
  for (const name of DATABASE_FILE_NAMES) deleteIfExists(new File(targetDirectory, name));
  for (const name of DATABASE_FILE_NAMES) {
    const file = new File(sourceDirectory, name);
    if (file.exists) file.moveSync(targetDirectory);
  }
}

function describeFile(file) {
  return { name: file.name, sizeBytes: file.size, readText: () => file.text() };
}

function writeChunks(file, chunks) {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open();
  const encoder = new TextEncoder();
  try {
    for (const chunk of chunks) handle.writeBytes(encoder.encode(chunk));
  } catch (error) {
    // On a full disk, the partial file would hold the space that the database needs.
    file.delete();
    throw error;
  } finally {
    handle.close();
  }
}

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}
