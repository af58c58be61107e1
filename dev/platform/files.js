/** Import opens the browser's file chooser, export downloads, and snapshots stay in memory. */
export function createPreviewFiles({ onArchiveDatabase }) {
  const snapshots = new Map();

  return {
    pickFile,
    shareBackup: async (name, chunks) => downloadFile(new File(chunks, name)),
    listSnapshotFiles: async () => [...snapshots.values()],
    writeSnapshotFile: async (name, chunks) => void snapshots.set(name, createMemoryFile(name, chunks)),
    deleteSnapshotFile: async (name) => void snapshots.delete(name),
    async archiveDatabase() {
      onArchiveDatabase();
      return async () => {};
    },
    deleteAllFiles: async () => snapshots.clear(),
  };
}

function pickFile() {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve({ name: file.name, sizeBytes: file.size, readText: () => file.text() });
    };
    input.click();
  });
}

/** The character count stands in for sizeBytes. */
export function createMemoryFile(name, chunks) {
  const sizeBytes = chunks.reduce((total, chunk) => total + chunk.length, 0);
  return { name, sizeBytes, readText: async () => chunks.join("") };
}

function downloadFile(file) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}
