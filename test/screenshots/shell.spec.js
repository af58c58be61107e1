import { test } from "../helpers/browserTest";

test("unknown route", async ({ openApp, captureScreen }) => {
  await openApp("/missing");
  await captureScreen("shell-not-found");
});
