/** sqlite is the device whose database archiveDatabase moves. */
export function createFakeFiles(sqlite) {
  const snapshots = new Map();
  let pickedFile = null;
  let sharedFile = null;

  return {
    pickFile: async () => pickedFile,
    shareBackup: jest.fn(async (name, chunks) => {
      sharedFile = { name, text: chunks.join("") };
    }),
    listSnapshotFiles: async () => [...snapshots.values()],
    writeSnapshotFile: jest.fn(async (name, chunks) => {
      snapshots.set(name, createFakeFile({ name, text: chunks.join("") }));
    }),
    deleteSnapshotFile: async (name) => void snapshots.delete(name),
    archiveDatabase: jest.fn(async () => sqlite.replaceDatabase()),
    deleteAllFiles: async () => snapshots.clear(),

    /** Sets the file that the picker returns. Until then, the student cancels the picker. */
    setPickedFile(fields) {
      pickedFile = createFakeFile(fields);
    },
    /** Returns the last file that was given to the share sheet, as { name, text }. */
    getSharedFile: () => sharedFile,
  };
}

export function createFakeFile({ name, text, sizeBytes = Buffer.byteLength(text) }) {
  return { name, sizeBytes, readText: jest.fn(async () => text) };
}
