import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "modules", "plugins"];

/** Prebuilds a copy of the project, so that a developer's own android/ and ios/ stay untouched. */
export default function runPrebuild() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "carrel-prebuild-"));
  for (const input of PREBUILD_INPUTS) fs.cpSync(input, path.join(directory, input), { recursive: true });
  fs.symlinkSync(path.resolve("node_modules"), path.join(directory, "node_modules"));

  execFileSync("npx", ["expo", "prebuild", "--no-install"], {
    cwd: directory,
    env: { ...process.env, EXPO_OFFLINE: "1" },
    stdio: "pipe",
  });
  process.env.PREBUILD_DIRECTORY = directory;
}
