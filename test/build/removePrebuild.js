import fs from "node:fs";

export default function removePrebuild() {
  fs.rmSync(process.env.PREBUILD_DIRECTORY, { recursive: true });
}
