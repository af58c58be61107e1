import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

export function createFiles() {
  return { pickFile };
}

/** Resolves to { name, sizeBytes, readText() }, or to null when the student cancels. */
async function pickFile() {
  // Android providers label .json and .ics files as text or binary, so a type filter would hide them.
  const result = await getDocumentAsync({ type: "*/*" });
  if (result.canceled) return null;

  const [asset] = result.assets;
  const file = new File(asset.uri);
  return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
}
