export function createPreviewFiles() {
  return { pickFile };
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
