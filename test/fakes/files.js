export function createFakeFiles() {
  let pickedFile = null;

  return {
    pickFile: async () => pickedFile,

    /** Sets the file that the picker returns. Until then, the student cancels the picker. */
    setPickedFile({ name, text, sizeBytes = Buffer.byteLength(text) }) {
      pickedFile = { name, sizeBytes, readText: jest.fn(async () => text) };
    },
  };
}
