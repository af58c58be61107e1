import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { XML } from "expo/config-plugins";

function resolveOutput(relativePath) {
  return path.join(process.env.PREBUILD_DIRECTORY, relativePath);
}

export function readOutput(relativePath) {
  return fs.readFileSync(resolveOutput(relativePath), "utf8");
}

export function listOutput(relativePath) {
  return fs.readdirSync(resolveOutput(relativePath));
}

/** sourceSet is "main", "debug" or "release". Attributes are under each element's $ key. */
export async function readManifest(sourceSet) {
  const { manifest } = await XML.parseXMLAsync(readOutput(`android/app/src/${sourceSet}/AndroidManifest.xml`));
  return manifest;
}

/** Maps each permission in a source set's manifest to "requested" or "removed". */
export async function readPermissions(sourceSet) {
  const elements = (await readManifest(sourceSet))["uses-permission"] ?? [];
  return Object.fromEntries(
    elements.map(({ $ }) => [
      $["android:name"].replace("android.permission.", ""),
      $["tools:node"] === "remove" ? "removed" : "requested",
    ]),
  );
}

/** platformName is "android" or "apple". */
export function listAutolinkedModules(platformName) {
  const output = execFileSync("npx", ["expo-modules-autolinking", "resolve", "--platform", platformName, "--json"]);
  return JSON.parse(output).modules;
}
