import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { createFiles } from "@/platform/files";

// expo-file-system runs unmocked, over the in-memory native module that it ships for Jest.
jest.mock("expo-document-picker");
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-sqlite", () => ({}));
jest.mock("@react-native-async-storage/async-storage", () => ({}));

const DATABASE_FILES = { "SQLite/carrel.db": "pages", "SQLite/carrel.db-wal": "log", "SQLite/carrel.db-shm": "index" };

const files = createFiles();

function writeFiles(directory, textsByPath) {
  for (const [path, text] of Object.entries(textsByPath)) {
    const file = new File(directory, path);
    file.create({ intermediates: true });
    file.write(text);
  }
}

function listFiles(directory) {
  return directory.list().flatMap((entry) => (entry instanceof Directory ? listFiles(entry) : entry));
}

/** Maps the relative path of each file under directory to its text. */
function readFiles(directory) {
  return Object.fromEntries(listFiles(directory).map((file) => [file.uri.replace(directory.uri, ""), file.textSync()]));
}

afterEach(() => {
  jest.restoreAllMocks();
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});

describe("pickFile", () => {
  test("offers files of every type", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    await files.pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: "*/*" });
  });

  test("resolves to null when the picker is cancelled", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });

  test("reads the cached copy under its original name", async () => {
    const { uri } = new File(Paths.cache, "DocumentPicker/1f3a.json");
    getDocumentAsync.mockImplementation(async () => {
      writeFiles(Paths.cache, { "DocumentPicker/1f3a.json": "Résumé" });
      return { canceled: false, assets: [{ uri, name: "backup.json" }] };
    });

    const file = await files.pickFile();

    expect([file.name, file.sizeBytes, await file.readText()]).toEqual(["backup.json", 8, "Résumé"]);
  });

  test("deletes the cached copy of the previous file", async () => {
    writeFiles(Paths.cache, { "DocumentPicker/1f3a.mp4": "video" });
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    await files.pickFile();

    expect(readFiles(Paths.cache)).toEqual({});
  });
});

describe("shareBackup", () => {
  test("gives the share sheet a JSON file that holds the chunks", async () => {
    await files.shareBackup("backup.json", ["Révisions ", "📚"]);

    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    expect([new File(uri).textSync(), mimeType]).toEqual(["Révisions 📚", "application/json"]);
  });

  test("deletes the previous export", async () => {
    await files.shareBackup("first.json", ["first"]);

    await files.shareBackup("second.json", ["second"]);

    expect(readFiles(Paths.cache)).toEqual({ "exports/second.json": "second" });
  });
});

describe("snapshot files", () => {
  test("a fresh install has none", async () => {
    expect(await files.listSnapshotFiles()).toEqual([]);
  });

  test("a write replaces the temporary file of an interrupted one", async () => {
    writeFiles(Paths.document, { "snapshots/snapshot.tmp": "a longer, truncated text" });

    await files.writeSnapshotFile("daily-1.json", ["{", "}"]);

    expect(await files.listSnapshotFiles()).toMatchObject([{ name: "daily-1.json", sizeBytes: 2 }]);
  });

  test("a write that fails leaves no file", async () => {
    const writeBytes = () => {
      throw new Error("No space left on device");
    };
    jest.spyOn(File.prototype, "open").mockReturnValue({ writeBytes, close: jest.fn() });

    await expect(files.writeSnapshotFile("daily-1.json", ["{}"])).rejects.toThrow("No space left");

    expect(readFiles(Paths.document)).toEqual({});
  });

  test("a delete removes only the named file", async () => {
    writeFiles(Paths.document, { "snapshots/daily-1.json": "first", "snapshots/daily-2.json": "second" });

    await files.deleteSnapshotFile("daily-1.json");

    expect(readFiles(Paths.document)).toEqual({ "snapshots/daily-2.json": "second" });
  });
});

describe("archiveDatabase", () => {
  test("moves the database with its -wal and -shm files", async () => {
    writeFiles(Paths.document, DATABASE_FILES);

    await files.archiveDatabase("damaged-1");

    expect(readFiles(Paths.document)).toEqual({
      "archive/damaged-1/carrel.db": "pages",
      "archive/damaged-1/carrel.db-wal": "log",
      "archive/damaged-1/carrel.db-shm": "index",
    });
  });

  test("can be reverted, leaving nothing of the replacement", async () => {
    writeFiles(Paths.document, { "SQLite/carrel.db": "original" });
    const unarchiveDatabase = await files.archiveDatabase("damaged-1");
    writeFiles(Paths.document, DATABASE_FILES);

    await unarchiveDatabase();

    expect(readFiles(Paths.document)).toEqual({ "SQLite/carrel.db": "original" });
  });
});

test("deleteAllFiles leaves only the live database", async () => {
  writeFiles(Paths.document, DATABASE_FILES);
  await files.archiveDatabase("damaged-1");
  writeFiles(Paths.document, DATABASE_FILES);
  writeFiles(Paths.cache, { "DocumentPicker/1f3a.json": "{}" });
  await files.writeSnapshotFile("daily-1.json", ["{}"]);
  await files.shareBackup("backup.json", ["{}"]);

  await files.deleteAllFiles();

  expect({ ...readFiles(Paths.document), ...readFiles(Paths.cache) }).toEqual(DATABASE_FILES);
});
