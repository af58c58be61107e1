import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist";
const MAX_ANDROID_BYTECODE_BYTES = 5_500_000;

function getBundlePath(platformName) {
  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, "metadata.json")));
  return path.join(OUTPUT_DIRECTORY, fileMetadata[platformName].bundle);
}

beforeAll(() => {
  const options = ["--platform", "android", "--platform", "ios", "--source-maps", "--output-dir", OUTPUT_DIRECTORY];
  // Babel plugins produce test code when they see Jest's variables.
  const env = { ...process.env, NODE_ENV: "production", JEST_WORKER_ID: undefined, EXPO_OFFLINE: "1" };
  execFileSync("npx", ["expo", "export", ...options], { env, stdio: "pipe" });
});

describe.each(["android", "ios"])("the %s bundle", (platformName) => {
  test("is Hermes bytecode", () => {
    expect(path.extname(getBundlePath(platformName))).toBe(".hbc");
  });

  test("contains the app and nothing from dev/ or test/", () => {
    const { sources } = JSON.parse(fs.readFileSync(`${getBundlePath(platformName)}.map`));

    expect(sources).toContain("/src/App.js");
    expect(sources.filter((source) => /^\/(dev|test)\//.test(source))).toEqual([]);
  });
});

test("the Android bytecode is under 5.5 MB", () => {
  expect(fs.statSync(getBundlePath("android")).size).toBeLessThan(MAX_ANDROID_BYTECODE_BYTES);
});
